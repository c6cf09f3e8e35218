import type { Rule } from '@domain/rule';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { SectionTitle } from '@/components/SectionTitle';
import { CoverFan } from '@/features/common/CoverFan';
import { PausedRuleRow } from './RuleRow';

/** What a user without a subscription sees, with any rules kept from an earlier one. */
export function RulesOffer({ rules }: { rules: Rule[] }) {
  const navigation = useNavigation();
  return (
    <>
      <EmptyState
        picture={<CoverFan />}
        title="Rules come with Dayroll Live"
        message="Say once what to leave out, like “never include photos with receipts”, and new picks follow it."
      >
        <Button label="See Dayroll Live" onPress={() => navigation.navigate('Store')} />
      </EmptyState>
      {rules.length > 0 && (
        <>
          <SectionTitle>Paused until you subscribe</SectionTitle>
          <ListGroup>
            {rules.map((rule) => (
              <PausedRuleRow key={rule.id} rule={rule} />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
