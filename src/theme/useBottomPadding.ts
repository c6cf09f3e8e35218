import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from './layout';

/** Returns the padding that keeps content clear of the home bar where there is no tab bar. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, GUTTER);
}
