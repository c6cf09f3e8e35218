import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';
import { useColors } from '@/theme/useColors';
import type { Tone } from './Text';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({ name, size = 20, tone = 'primary' }: IconProps) {
  const colors = useColors();
  const colorsByTone = { ...colors, accent: colors.accentText, onImage: 'white' };
  return <Ionicons name={name} size={size} color={colorsByTone[tone]} aria-hidden />;
}
