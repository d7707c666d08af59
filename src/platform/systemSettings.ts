/** Pages of the operating system's settings app. */
export interface SystemSettings {
  /** Android 12 and later delay a timer alert unless the user allows exact alarms. */
  readonly hasExactAlarmSetting: boolean;
  openAppSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
}
