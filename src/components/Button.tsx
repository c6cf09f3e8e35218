import { ActivityIndicator, type PressableProps } from 'react-native';
import { useColors } from '@/theme/useColors';
import { mergeClasses } from '@/utils/mergeClasses';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-accent', tone: 'onAccent' },
  secondary: { className: 'bg-control', tone: 'primary' },
  danger: { className: 'bg-danger', tone: 'background' },
  link: { className: '', tone: 'accent' },
  quiet: { className: '', tone: 'secondary' },
} as const;

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const { tone, className: variantClassName } = VARIANTS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={mergeClasses(
        'min-w-11 flex-row items-center justify-center gap-2 rounded-card py-2',
        isSmall ? 'min-h-11 px-3' : 'min-h-[50px] px-4',
        variantClassName,
        isLoading && 'opacity-100',
        className
      )}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[tone]} />}
      {icon && !isLoading && <Icon name={icon} size={isSmall ? 17 : 19} tone={tone} />}
      <Text variant={isSmall ? 'label' : 'headline'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
