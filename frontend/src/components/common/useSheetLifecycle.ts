import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { Animated, BackHandler, Easing, Keyboard } from 'react-native';

import { useReducedMotion } from '../../theme';
import { registerOpenSheet } from './sheetStore';

type Handlers = {
  /** Called on Android back. */
  onBack: () => void;
  /** Called when the sheet's screen loses focus. */
  onBlur: () => void;
};

/** Animates a sheet in and out, and calls `handlers` while it is visible. */
export function useSheetLifecycle(visible: boolean, handlers: Handlers) {
  const navigation = use(NavigationContext);
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const [hasExited, setHasExited] = useState(true);
  if (visible && hasExited) setHasExited(false);

  const handleBack = useEffectEvent(handlers.onBack);
  const handleBlur = useEffectEvent(handlers.onBlur);
  useEffect(() => {
    if (!visible) return;
    Keyboard.dismiss();
    const unregisterSheet = registerOpenSheet();
    const removeBlurListener = navigation?.addListener('blur', () =>
      handleBlur(),
    );
    const backSubscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => {
      unregisterSheet();
      removeBlurListener?.();
      backSubscription.remove();
      Keyboard.dismiss();
    };
  }, [navigation, visible]);

  useEffect(() => {
    if (hasExited) return;
    const toValue = visible ? 1 : 0;
    if (isMotionReduced) return progress.setValue(toValue);
    Animated.timing(progress, {
      toValue,
      duration: visible ? 260 : 180,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start(({ finished }) => setHasExited(finished && !visible));
  }, [hasExited, isMotionReduced, progress, visible]);

  return { progress, isMounted: visible || (!hasExited && !isMotionReduced) };
}
