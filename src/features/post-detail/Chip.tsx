import type { PressableProps } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { mergeClasses } from '@/utils/mergeClasses';

interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
}

export function Chip({ label, isSelected, className, ...props }: ChipProps) {
  return (
    <Touchable
      aria-checked={isSelected}
      className={mergeClasses(
        'min-h-11 items-center justify-center rounded-full border-2 bg-control px-3.5 py-1',
        isSelected ? 'border-accent' : 'border-control',
        className
      )}
      {...props}
    >
      <Text className="font-inter-medium">{label}</Text>
    </Touchable>
  );
}
