import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ToggleRow } from '@/components/ToggleRow';
import { showToast } from '@/components/toast';
import { formatCount } from '@/utils/formatCount';
import { useSession } from '../common/SessionContext';
import { useAction } from '../common/useAction';

export function CurationSettings() {
  const { account, collections, services } = useSession();
  const navigation = useNavigation();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const isModelConfigured = useValue(account.isModelConfigured$);
  const hasAiConsent = useValue(() => account.user$.get()?.preferences.hasAiConsent === true);
  const rulesDetail = useValue(() => {
    if (!account.isSubscribed$.get()) return 'Part of Dayroll Live';
    const activeCount = collections.rules.documents$.get().filter((rule) => rule.active).length;
    return activeCount > 0
      ? formatCount(activeCount, 'active rule')
      : 'Tell Dayroll what to leave out';
  });
  const saveAiConsent = useAction(account.setAiConsent);
  const reset = useAction(async () => {
    await services.api.call('resetLearning', {});
    setIsConfirmingReset(false);
    showToast({ message: 'Taste and voice reset' });
  });

  return (
    <>
      <ListGroup>
        <ListRow
          icon="options-outline"
          title="Rules"
          detail={rulesDetail}
          onPress={() => navigation.navigate('Rules')}
        />
        {isModelConfigured && (
          <ToggleRow
            icon="sparkles-outline"
            title="AI picks"
            detail="Sends small copies and your notes to our AI provider, who does not train on them."
            value={hasAiConsent}
            disabled={saveAiConsent.isRunning}
            onChange={saveAiConsent.run}
          />
        )}
        <ListRow
          icon="refresh-outline"
          title="Reset taste and voice"
          detail="Forget what Dayroll has learned"
          onPress={() => setIsConfirmingReset(true)}
        />
      </ListGroup>
      <ConfirmSheet
        isOpen={isConfirmingReset}
        title="Start afresh?"
        message="Dayroll forgets which shots you prefer and how you write captions. Your posts stay as they are."
        confirmLabel="Reset"
        isRunning={reset.isRunning}
        onConfirm={() => reset.run()}
        onClose={() => setIsConfirmingReset(false)}
      />
    </>
  );
}
