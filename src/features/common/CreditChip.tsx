import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatCount, formatNumber } from '@/utils/formatCount';
import { useCreditBalance } from './SessionContext';

export function CreditChip() {
  const navigation = useNavigation();
  const balance = useCreditBalance();
  return (
    <Touchable
      aria-label={`${formatCount(balance, 'credit')}. Open the Store`}
      className="min-h-11 justify-center"
      onPress={() => navigation.navigate('Store')}
    >
      <View className="flex-row items-center gap-1 rounded-full bg-surface px-3 py-1.5">
        <Icon name="flash" size={14} tone="accent" />
        <Text variant="label" maxFontSizeMultiplier={1.3}>
          {formatNumber(balance)}
        </Text>
      </View>
    </Touchable>
  );
}
