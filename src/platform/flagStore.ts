export type Flag = 'onboardingCompleted' | 'exactAlarmOffered';

/** Persistent booleans that are not user data. A flag is false until it is set. */
export interface FlagStore {
  getFlag(flag: Flag): Promise<boolean>;
  setFlag(flag: Flag): Promise<void>;
  clearFlags(): Promise<void>;
}
