import { useEffect, useState } from 'react';
import { Animated, type ViewProps } from 'react-native';

import { useReducedMotion } from '../../theme';

/** Fades its content out and in continuously, except under reduced motion. */
export function Pulse({ style, ...viewProps }: ViewProps) {
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return;
    const fades = [0.45, 1].map((toValue) =>
      Animated.timing(opacity, {
        toValue,
        duration: 800,
        useNativeDriver: true,
      }),
    );
    const animation = Animated.loop(Animated.sequence(fades));
    animation.start();
    return () => animation.reset();
  }, [isMotionReduced, opacity]);

  return <Animated.View {...viewProps} style={[style, { opacity }]} />;
}
