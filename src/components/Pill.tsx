import { View } from 'react-native';
import { mergeClasses } from '@/utils/mergeClasses';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  icon?: IconName;
  className?: string;
}

/** A translucent label over an image. */
export function Pill({ label, icon, className }: PillProps) {
  return (
    <View
      className={mergeClasses(
        'flex-row items-center gap-1.5 self-start rounded-full bg-black/60 px-2.5 py-1',
        className
      )}
    >
      {icon && <Icon name={icon} size={13} tone="onImage" />}
      <Text
        variant="captionStrong"
        tone="onImage"
        className="shrink"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </View>
  );
}
