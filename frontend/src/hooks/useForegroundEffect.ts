import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Runs `effect` on mount and each time the app returns to the foreground. */
export function useForegroundEffect(effect?: () => unknown): void {
  useEffect(() => {
    if (!effect) return;
    effect();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') effect();
    });
    return () => subscription.remove();
  }, [effect]);
}
