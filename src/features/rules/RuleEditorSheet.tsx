import { getApiErrorReason } from '@domain/apiError';
import { MAX_RULE_COUNT, MAX_RULE_LENGTH } from '@domain/limits';
import { type Rule, ruleInputSchema } from '@domain/rule';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/toast';
import { describeApiError } from '@/features/common/describeApiError';
import { useServices } from '@/features/common/ServicesContext';
import type { RuleDraft } from './ruleDraft';
import { useDeleteRule } from './useDeleteRule';

interface RuleFormProps {
  draft: RuleDraft;
  savedRule: Rule | undefined;
  onEdit(draft: RuleDraft): void;
  onDone(): void;
}

function RuleForm({ draft, savedRule, onEdit, onDone }: RuleFormProps) {
  const { api } = useServices();
  const deleteRule = useDeleteRule();
  const [text, setText] = useState(draft.text);
  const [activity, setActivity] = useState<'saving' | 'deleting' | null>(null);
  const [error, setError] = useState<string | null>(null);
  const { data: input } = ruleInputSchema.safeParse({ ...draft, text });

  // A failure is shown beside the field: a toast could be under the keyboard.
  async function runActivity(name: typeof activity, request: () => Promise<unknown>) {
    setActivity(name);
    setError(null);
    try {
      await request();
      onDone();
    } catch (failure) {
      const isFull = getApiErrorReason(failure) === 'rule-limit-reached';
      setError(
        isFull
          ? `You can have ${MAX_RULE_COUNT} rules. Delete one first.`
          : describeApiError(failure)
      );
    }
    setActivity(null);
  }

  return (
    <>
      <TextField
        label="Your rule"
        placeholder="Never include…"
        value={text}
        error={error}
        multiline
        hasCounter
        maxLength={MAX_RULE_LENGTH}
        onChangeText={(nextText) => {
          setText(nextText);
          onEdit({ ...draft, text: nextText });
        }}
      />
      <View className="gap-2">
        <Button
          label="Save rule"
          isLoading={activity === 'saving'}
          disabled={!input || activity !== null}
          onPress={() => input && runActivity('saving', () => api.call('saveRule', input))}
        />
        {savedRule && (
          <Button
            label="Delete rule"
            variant="secondary"
            icon="trash-outline"
            isLoading={activity === 'deleting'}
            disabled={activity !== null}
            onPress={() => runActivity('deleting', () => deleteRule(savedRule))}
          />
        )}
      </View>
    </>
  );
}

interface RuleEditorSheetProps {
  /** Null closes the sheet. */
  draft: RuleDraft | null;
  rules: Rule[];
  onChangeDraft(draft: RuleDraft | null): void;
}

export function RuleEditorSheet({ draft, rules, onChangeDraft }: RuleEditorSheetProps) {
  const savedRule = rules.find(({ id }) => id === draft?.id);
  const editedDraftRef = useRef<RuleDraft | null>(null);

  function closeEditor() {
    editedDraftRef.current = null;
    onChangeDraft(null);
  }

  function dismissEditor() {
    const editedDraft = editedDraftRef.current ?? draft;
    closeEditor();
    if (!editedDraft?.text.trim() || editedDraft.text === savedRule?.text) return;
    showToast({
      message: 'Rule not saved',
      action: { label: 'Keep editing', onPress: () => onChangeDraft(editedDraft) },
    });
  }

  return (
    <Sheet
      isOpen={draft !== null}
      onClose={dismissEditor}
      title={savedRule ? 'Edit rule' : 'New rule'}
      subtitle="Say it in your own words, one thing at a time."
    >
      {draft && (
        <RuleForm
          key={draft.id}
          draft={draft}
          savedRule={savedRule}
          onEdit={(editedDraft) => {
            editedDraftRef.current = editedDraft;
          }}
          onDone={closeEditor}
        />
      )}
    </Sheet>
  );
}
