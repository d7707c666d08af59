export type HapticFeedback = 'completion' | 'unlock';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): Promise<void>;
}
