import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// Nothing moves until the phone has said that it may.
let isReduced = true;

function subscribe(onChange) {
  function handleChange(value) {
    isReduced = value;
    onChange();
  }
  AccessibilityInfo.isReduceMotionEnabled().then(handleChange);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', handleChange);
  return () => subscription.remove();
}

export default function useReducedMotion() {
  return useSyncExternalStore(subscribe, () => isReduced);
}
