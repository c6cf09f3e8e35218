import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import { ScrollView } from 'react-native';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { useSession } from '@/features/common/SessionContext';
import { GUTTER } from '@/theme/layout';
import { useBottomPadding } from '@/theme/useBottomPadding';
import { RuleList } from './RuleList';
import { RulesOffer } from './RulesOffer';

export function RulesScreen() {
  const navigation = useNavigation();
  const { account, collections } = useSession();
  const isSubscribed = useValue(account.isSubscribed$);
  const rules = useValue(() => sortBy(collections.rules.documents$.get(), ['createdAt']));
  const paddingBottom = useBottomPadding();

  return (
    <Screen>
      <NavigationBar title="Rules" onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}>
        {isSubscribed ? <RuleList rules={rules} /> : <RulesOffer rules={rules} />}
      </ScrollView>
    </Screen>
  );
}
