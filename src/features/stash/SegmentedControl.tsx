import { Motion } from '@legendapp/motion';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useColors, useIsDark } from '@/theme/useColors';
import { useSpring } from '@/theme/useSpring';

interface SegmentedControlProps<Value> {
  segments: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { segments, selectedValue, onSelect } = props;
  const colors = useColors();
  const thumbColor = useIsDark() ? colors.raised : colors.background;
  const widthPercent = 100 / segments.length;
  const selectedIndex = segments.findIndex(({ value }) => value === selectedValue);

  return (
    <View role="tablist" className="flex-row overflow-hidden rounded-card bg-surface">
      <Motion.View
        style={{ position: 'absolute', width: `${widthPercent}%`, height: '100%', padding: 3 }}
        animate={{ left: `${selectedIndex * widthPercent}%` }}
        transition={useSpring()}
      >
        <View style={{ flex: 1, borderRadius: 11, backgroundColor: thumbColor }} />
      </Motion.View>
      {segments.map(({ value, label }) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === selectedValue}
          className="min-h-11 flex-1 justify-center px-2 py-1.5"
          onPress={() => onSelect(value)}
        >
          <Text
            variant="label"
            tone={value === selectedValue ? 'primary' : 'secondary'}
            className="text-center"
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
