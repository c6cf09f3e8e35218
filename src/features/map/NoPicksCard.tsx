import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

export function NoPicksCard({ hasPosts }: { hasPosts: boolean }) {
  const navigation = useNavigation();
  return (
    <View
      className="absolute inset-x-4 bottom-4 rounded-card"
      style={{ boxShadow: '0 4px 16px rgba(0,0,0,0.25)' }}
    >
      <Card className="gap-1.5 p-4">
        <Text variant="heading" role="heading">
          Nothing on the map yet
        </Text>
        <Text tone="secondary">
          {hasPosts
            ? 'None of your picks has a location. Turn on location for your camera and new ones will appear here.'
            : 'Each pick gets a pin where you took it. Curate some photos to see your first.'}
        </Text>
        <Button
          label="Go to the feed"
          variant="secondary"
          className="mt-2"
          onPress={() => navigation.navigate('Tabs', { screen: 'Feed' })}
        />
      </Card>
    </View>
  );
}
