import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';

import useReducedMotion from '../utils/useReducedMotion.js';

/** Slides its children up into place if `isNew` when they first appear. */
export default function Arriving({ isNew, children }) {
  const isStill = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isNew && !isStill ? 0 : 1));
  const [moves] = useState(isNew && !isStill);

  useEffect(() => {
    if (!moves) return undefined;
    const useNativeDriver = Platform.OS !== 'web';
    const slide = Animated.timing(progress, { toValue: 1, duration: 260, useNativeDriver });
    slide.start();
    return () => slide.stop();
  }, [moves, progress]);

  if (!moves) return children;
  const between = (...outputRange) => progress.interpolate({ inputRange: [0, 1], outputRange });
  return (
    <Animated.View
      style={{ opacity: between(0.3, 1), transform: [{ translateY: between(28, 0) }] }}
    >
      {children}
    </Animated.View>
  );
}
