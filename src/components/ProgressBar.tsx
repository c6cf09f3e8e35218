import { Motion } from '@legendapp/motion';
import { clamp } from 'es-toolkit';
import { View } from 'react-native';
import { useColors } from '@/theme/useColors';
import { useSpring } from '@/theme/useSpring';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  /** Draws the bar in grey, for work that is not advancing. */
  isStalled?: boolean;
}

export function ProgressBar({ fraction, label, isStalled = false }: ProgressBarProps) {
  const colors = useColors();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1 overflow-hidden rounded-full bg-raised"
    >
      <Motion.View
        style={{
          height: '100%',
          borderRadius: 2,
          backgroundColor: isStalled ? colors.tertiary : colors.accent,
        }}
        animate={{ width: `${percent}%` }}
        transition={useSpring()}
      />
    </View>
  );
}
