import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASSES = 'min-h-[54px] flex-row items-center gap-3 px-3.5 py-2.5';

interface ListRowProps {
  icon?: IconName;
  title: string;
  detail?: string;
  /** Replaces the chevron that a pressable row ends with. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?(): void;
}

export function ListRow({
  icon,
  title,
  detail,
  accessory,
  isDestructive,
  disabled,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} tone={isDestructive ? 'danger' : 'secondary'} />}
      <View className="flex-1">
        <Text className="font-inter-medium" tone={isDestructive ? 'danger' : 'primary'}>
          {title}
        </Text>
        {detail && (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        )}
      </View>
      {accessory === undefined && onPress ? (
        <Icon name="chevron-forward" size={16} tone="tertiary" />
      ) : (
        accessory
      )}
    </>
  );
  return onPress ? (
    <Touchable className={ROW_CLASSES} disabled={disabled} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View className={ROW_CLASSES}>{content}</View>
  );
}
