import * as Haptics from 'expo-haptics';

import type { HapticsService } from '../types';

const NOTIFICATION_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  error: Haptics.NotificationFeedbackType.Error,
};

export const haptics: HapticsService = {
  play(feedback) {
    void (feedback === 'selection'
      ? Haptics.selectionAsync()
      : Haptics.notificationAsync(NOTIFICATION_TYPES[feedback]));
  },
};
