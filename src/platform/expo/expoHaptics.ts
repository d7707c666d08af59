import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { Haptics } from '../haptics';

export const expoHaptics: Haptics = {
  playFeedback: (feedback) =>
    feedback === 'completion'
      ? notificationAsync(NotificationFeedbackType.Success)
      : impactAsync(ImpactFeedbackStyle.Heavy),
};
