import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useReducedMotion } from '../../theme';

/** Returns a number that eases to `target`, or `target` itself under reduced motion. */
export function useAnimatedNumber(target: number, durationMs: number): number {
  const isMotionReduced = useReducedMotion();
  const [animatedValue] = useState(() => new Animated.Value(target));
  const [currentValue, setCurrentValue] = useState(target);

  useEffect(() => {
    if (isMotionReduced) return;
    const listenerId = animatedValue.addListener(({ value }) =>
      setCurrentValue(value),
    );
    const animation = Animated.timing(animatedValue, {
      toValue: target,
      duration: durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return () => {
      animation.stop();
      animatedValue.removeListener(listenerId);
    };
  }, [animatedValue, durationMs, isMotionReduced, target]);

  return isMotionReduced ? target : currentValue;
}
