import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import { FeatureRow } from '@/components/FeatureRow';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { GUTTER } from '@/theme/layout';
import { useBottomPadding } from '@/theme/useBottomPadding';
import { useSession } from '../common/SessionContext';

const CREDITS = [
  { title: 'GeoNames', detail: 'Place names · CC BY 4.0', url: 'https://www.geonames.org' },
  {
    title: 'Natural Earth',
    detail: 'Map data · public domain',
    url: 'https://www.naturalearthdata.com',
  },
  {
    title: 'Inter and Instrument Serif',
    detail: 'Typefaces · SIL Open Font Licence 1.1',
    url: 'https://openfontlicense.org',
  },
  { title: 'Ionicons', detail: 'Icons · MIT licence', url: 'https://ionic.io/ionicons' },
];

export function PrivacyScreen() {
  const { account, services } = useSession();
  const navigation = useNavigation();
  const paddingBottom = useBottomPadding();
  const isModelConfigured = useValue(account.isModelConfigured$);

  const renderLink = ({ url, ...text }: { title: string; detail?: string; url: string }) => (
    <ListRow
      key={text.title}
      {...text}
      accessory={<Icon name="open-outline" size={16} tone="tertiary" />}
      onPress={() => services.device.openUrl(url)}
    />
  );

  return (
    <Screen>
      <NavigationBar title="Privacy and licences" onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={{ padding: GUTTER, paddingBottom }}>
        <View className="gap-4">
          <Text variant="title" role="heading">
            Your photos stay yours
          </Text>
          <FeatureRow icon="lock-closed-outline" title="Only what you curate">
            We store a small copy of each, with its time and place. Screenshots and hidden photos
            never upload.
          </FeatureRow>
          <FeatureRow icon="paper-plane-outline" title="Nothing is posted for you">
            No social account is connected, and the files you share carry no location.
          </FeatureRow>
          {isModelConfigured && (
            <FeatureRow icon="sparkles-outline" title="AI only with your consent">
              Our provider sees small copies, your notes and your rules, and does not train on them.
            </FeatureRow>
          )}
          <FeatureRow icon="trash-outline" title="Deleted means deleted">
            Your media or your whole account is gone within 24 hours of asking.
          </FeatureRow>
        </View>
        <SectionTitle>Legal</SectionTitle>
        <ListGroup>
          {renderLink({ title: 'Privacy policy', url: services.links.privacyUrl })}
          {renderLink({ title: 'Terms of use', url: services.links.termsUrl })}
        </ListGroup>
        <SectionTitle>Made with</SectionTitle>
        <ListGroup>{CREDITS.map(renderLink)}</ListGroup>
      </ScrollView>
    </Screen>
  );
}
