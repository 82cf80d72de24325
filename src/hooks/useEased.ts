import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

/** A value that glides to each new target, or jumps where motion is reduced. */
export function useEased(target: number): Animated.Value {
  const [value] = useState(() => new Animated.Value(target));
  const duration = useReducedMotion() ? 0 : 180;
  useEffect(() => {
    const glide = Animated.timing(value, {
      toValue: target,
      duration,
      useNativeDriver: false,
    });
    glide.start();
    return () => glide.stop();
  }, [value, target, duration]);
  return value;
}
