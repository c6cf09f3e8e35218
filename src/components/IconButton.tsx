import type { PressableProps } from 'react-native';
import { mergeClasses } from '@/utils/mergeClasses';
import { Icon, type IconName } from './Icon';
import type { Tone } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  tone?: Tone;
}

export function IconButton({ icon, label, tone, className, ...props }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      className={mergeClasses('h-11 w-11 items-center justify-center rounded-card', className)}
      {...props}
    >
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  );
}
