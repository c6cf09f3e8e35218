import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useAiAvailability } from './useAiAvailability';

/** Explains why the rules that need a model are not being followed, if they are not. */
export function AiRuleNotice() {
  const navigation = useNavigation();
  const availability = useAiAvailability();
  if (availability === 'on') return null;
  const isDeclined = availability === 'declined';
  return (
    <Notice
      icon="sparkles-outline"
      title={isDeclined ? 'AI picks are off' : 'AI picks aren’t available'}
      message="Without them, Dayroll only follows rules that leave out receipts and documents. Your other rules are saved."
    >
      {isDeclined && (
        <Button
          label="Turn on in Settings"
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('Tabs', { screen: 'Settings' }, { pop: true })}
        />
      )}
    </Notice>
  );
}
