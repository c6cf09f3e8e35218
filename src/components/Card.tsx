import { View, type ViewProps } from 'react-native';
import { useSurfaceVariables } from '@/theme/useSurfaceVariables';
import { mergeClasses } from '@/utils/mergeClasses';

export function Card({ className, ...props }: Omit<ViewProps, 'style'>) {
  return (
    <View
      className={mergeClasses('overflow-hidden rounded-card bg-surface', className)}
      style={useSurfaceVariables()}
      {...props}
    />
  );
}
