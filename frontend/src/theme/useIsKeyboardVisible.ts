import { Keyboard, Platform } from 'react-native';
import { create } from 'zustand';

/** Android reports the keyboard only after it has moved. */
const EVENT_PHASE = Platform.OS === 'ios' ? 'Will' : 'Did';

export const useIsKeyboardVisible = create(() => false);

Keyboard.addListener(`keyboard${EVENT_PHASE}Show`, () =>
  useIsKeyboardVisible.setState(true),
);
Keyboard.addListener(`keyboard${EVENT_PHASE}Hide`, () =>
  useIsKeyboardVisible.setState(false),
);
