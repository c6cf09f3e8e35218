import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';
import { LargeHeader } from '@/components/LargeHeader';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { AccountCard } from './AccountCard';
import { CurationSettings } from './CurationSettings';
import { DeleteAccountRow } from './DeleteAccountRow';
import { DeleteMediaRow } from './DeleteMediaRow';
import { PhotoSettings } from './PhotoSettings';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen() {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScrollView contentContainerClassName="px-4 pb-6" showsVerticalScrollIndicator={false}>
        <LargeHeader title="Settings" subtitle="Nothing here is public" />
        <AccountCard />
        <SectionTitle>Curation</SectionTitle>
        <CurationSettings />
        <SectionTitle>Photos and uploads</SectionTitle>
        <PhotoSettings />
        <SectionTitle>Your data</SectionTitle>
        <ListGroup>
          <ListRow
            icon="shield-checkmark-outline"
            title="Privacy and licences"
            onPress={() => navigation.navigate('Privacy')}
          />
          <SignOutRow />
          <DeleteMediaRow />
          <DeleteAccountRow />
        </ListGroup>
      </ScrollView>
    </Screen>
  );
}
