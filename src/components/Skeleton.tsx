import { View, type ViewProps } from 'react-native';
import { mergeClasses } from '@/utils/mergeClasses';

/** A placeholder in the shape of content that is loading. Give it a size. */
export function Skeleton({ className, ...props }: ViewProps) {
  return (
    <View
      aria-hidden
      className={mergeClasses('rounded-tile bg-control motion-safe:animate-pulse', className)}
      {...props}
    />
  );
}
