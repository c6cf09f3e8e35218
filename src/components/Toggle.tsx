import { Motion } from '@legendapp/motion';
import { View } from 'react-native';
import { useSpring } from '@/theme/useSpring';
import { mergeClasses } from '@/utils/mergeClasses';
import { Touchable } from './Touchable';

const THUMB_STYLE = {
  width: 26,
  height: 26,
  borderRadius: 13,
  backgroundColor: 'white',
  boxShadow: '0 1px 3px rgba(0,0,0,0.3)',
};

interface ToggleProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function Toggle({ label, value, disabled, onChange }: ToggleProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      className="h-11 justify-center"
      onPress={() => onChange(!value)}
    >
      <View
        className={mergeClasses('w-[50px] rounded-full p-0.5', value ? 'bg-accent' : 'bg-raised')}
      >
        <Motion.View style={THUMB_STYLE} animate={{ x: value ? 20 : 0 }} transition={useSpring()} />
      </View>
    </Touchable>
  );
}
