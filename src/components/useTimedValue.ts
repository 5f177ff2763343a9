import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { durations } from '@/theme/tokens';

/** Follows `target` on the UI thread. With reduced motion, `withTiming` jumps to it. */
export function useTimedValue(target: number): SharedValue<number> {
  const value = useSharedValue(target);
  useEffect(() => {
    value.set(withTiming(target, { duration: durations.normal }));
  }, [target, value]);
  return value;
}
