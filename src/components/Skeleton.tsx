import { View, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { mergeClasses } from '@/utils/mergeClasses';

/** A placeholder in the shape of content that is loading. Give it a size. */
export function Skeleton({ className, ...props }: ViewProps) {
  return (
    <View
      aria-hidden
      className={mergeClasses(
        'rounded-tile bg-control',
        !useReducedMotion() && 'animate-pulse',
        className
      )}
      {...props}
    />
  );
}
