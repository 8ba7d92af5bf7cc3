import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { Haptics } from '../haptics';

export const deviceHaptics: Haptics = {
  signalSuccess: () => void impactAsync(ImpactFeedbackStyle.Light),
  signalError: () => void notificationAsync(NotificationFeedbackType.Error),
};
