import { useReducedMotion } from 'react-native-reanimated';

const SPRING = { type: 'spring', damping: 24, stiffness: 320 } as const;
const INSTANT = { type: 'timing', duration: 0 } as const;

/** Returns the Legend Motion transition for a style change; it respects reduced motion. */
export function useSpring() {
  return useReducedMotion() ? INSTANT : SPRING;
}
