import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 640;

function subscribeToKeyboard(onChange: () => void) {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** True on a short window or with the keyboard open, where decoration should yield to the form. */
export function useIsHeightCompact(): boolean {
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () =>
    Keyboard.isVisible(),
  );
  return isKeyboardVisible || height < MIN_REGULAR_HEIGHT;
}
