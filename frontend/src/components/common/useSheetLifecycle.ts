import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { Animated, BackHandler, Easing, Keyboard } from 'react-native';

import { useReducedMotion } from '../../theme';
import { registerOpenSheet } from './sheetStore';

/** Animates a sheet in and out, and dismisses it on Android back or when its screen blurs. */
export function useSheetLifecycle(visible: boolean, onDismiss: () => void) {
  const navigation = use(NavigationContext);
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const [hasExited, setHasExited] = useState(true);
  if (visible && hasExited) setHasExited(false);

  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!visible) return;
    Keyboard.dismiss();
    const unregisterSheet = registerOpenSheet();
    const removeBlurListener = navigation?.addListener('blur', () => dismiss());
    const backSubscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        dismiss();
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
