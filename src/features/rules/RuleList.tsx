import { MAX_RULE_COUNT } from '@domain/limits';
import type { Rule } from '@domain/rule';
import { useValue } from '@legendapp/state/react';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { Notice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { CoverFan } from '@/features/common/CoverFan';
import { useIsOffline, useSession } from '@/features/common/SessionContext';
import { AiRuleNotice } from './AiRuleNotice';
import { RuleEditorSheet } from './RuleEditorSheet';
import { RuleRow } from './RuleRow';
import { RuleSuggestions } from './RuleSuggestions';
import { createRuleDraft, type RuleDraft } from './ruleDraft';

/** A subscriber's rules, with the editor and the suggestions. */
export function RuleList({ rules }: { rules: Rule[] }) {
  const isSynced = useValue(useSession().collections.rules.isSynced$);
  const isOffline = useIsOffline();
  const [draft, setDraft] = useState<RuleDraft | null>(null);
  const isEmpty = rules.length === 0;
  const isFull = rules.length >= MAX_RULE_COUNT;

  if (isEmpty && !isSynced && !isOffline) return <Skeleton className="mt-2 h-40 rounded-card" />;
  return (
    <>
      <View className="gap-3 pt-2">
        {isOffline && (
          <Notice
            icon="cloud-offline-outline"
            title="You’re offline"
            message="Reconnect to change your rules."
          />
        )}
        {isEmpty && (
          <View className="gap-4 pt-4">
            <CoverFan />
            <Text variant="heading" role="heading" className="text-center">
              Pick by your own rules
            </Text>
          </View>
        )}
        <Text tone="secondary" className={isEmpty ? 'pb-2 text-center' : undefined}>
          Rules shape new picks, and recent ones that you haven’t changed. They cost no credits.
        </Text>
        {!isEmpty && (
          <ListGroup>
            {rules.map((rule) => (
              <RuleRow key={rule.id} rule={rule} onEdit={() => setDraft(rule)} />
            ))}
          </ListGroup>
        )}
        {rules.some(({ active, requiresAi }) => active && requiresAi) && <AiRuleNotice />}
        <Button
          label={isFull ? `You have all ${MAX_RULE_COUNT} rules` : 'Add a rule'}
          icon={isFull ? undefined : 'add'}
          disabled={isOffline || isFull}
          onPress={() => setDraft(createRuleDraft())}
        />
      </View>
      <RuleSuggestions
        rules={rules}
        disabled={isOffline || isFull}
        onChoose={(text) => setDraft(createRuleDraft(text))}
      />
      <RuleEditorSheet draft={draft} rules={rules} onChangeDraft={setDraft} />
    </>
  );
}
