import { Pressable, type PressableProps } from 'react-native';
import { mergeClasses } from '@/utils/mergeClasses';

/** A `Pressable` with the button role that shows when it is pressed or disabled. */
export function Touchable({ className, disabled, ...props }: PressableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={mergeClasses('active:opacity-70', disabled && 'opacity-40', className)}
      {...props}
    />
  );
}
