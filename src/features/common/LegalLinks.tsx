import { View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useServices } from './ServicesContext';

export function LegalLinks() {
  const { device, links } = useServices();
  const renderLink = (label: string, url: string) => (
    <Touchable
      role="link"
      className="min-h-11 justify-center px-2"
      onPress={() => device.openUrl(url)}
    >
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
    </Touchable>
  );
  return (
    <View className="flex-row items-center justify-center">
      {renderLink('Terms', links.termsUrl)}
      <Text aria-hidden variant="caption" tone="secondary">
        ·
      </Text>
      {renderLink('Privacy', links.privacyUrl)}
    </View>
  );
}
