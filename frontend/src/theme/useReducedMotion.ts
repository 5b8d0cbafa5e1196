import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Whether the system's reduce-motion setting is on. */
export const useReducedMotion = create(() => false);

function setReducedMotion(isEnabled: boolean) {
  useReducedMotion.setState(isEnabled);
}

void AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion);
