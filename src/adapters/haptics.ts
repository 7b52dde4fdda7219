import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from '../types/device';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
};

export const haptics: Haptics = {
  playFeedback: (type) => notificationAsync(FEEDBACK_TYPES[type]),
};
