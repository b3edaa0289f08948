import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from '../haptics';

export const haptics: Haptics = {
  notifyWarning: () => void notificationAsync(NotificationFeedbackType.Warning),
};
