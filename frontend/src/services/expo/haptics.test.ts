import * as Haptics from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType:
    jest.requireActual('expo-haptics').NotificationFeedbackType,
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

it.each(['success', 'warning', 'error'])('plays the %s pattern', (feedback) => {
  haptics.play(feedback);
  expect(Haptics.notificationAsync).toHaveBeenLastCalledWith(feedback);
});

it('plays the selection pattern', () => {
  haptics.play('selection');
  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
});
