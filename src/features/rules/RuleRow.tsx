import type { Rule } from '@domain/rule';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { Touchable } from '@/components/Touchable';
import { useIsOffline, useSession } from '@/features/common/SessionContext';
import { useAction } from '@/features/common/useAction';
import { useAiAvailability } from './useAiAvailability';
import { useDeleteRule } from './useDeleteRule';

export function RuleRow({ rule, onEdit }: { rule: Rule; onEdit(): void }) {
  const { collections, services } = useSession();
  const isOffline = useIsOffline();
  const isUnfollowed = useAiAvailability() !== 'on' && rule.requiresAi;
  const toggle = useAction(async (active: boolean) => {
    await services.api.call('saveRule', { id: rule.id, text: rule.text, active });
    collections.rules.put({ ...rule, active });
  });

  return (
    <View className="min-h-[54px] flex-row items-center pr-3.5">
      <Touchable
        aria-label={`Edit rule: ${rule.text}`}
        className="flex-1 gap-1 px-3.5 py-3"
        onPress={onEdit}
      >
        <Text className="font-inter-medium" tone={rule.active ? 'primary' : 'secondary'}>
          {rule.text}
        </Text>
        {isUnfollowed && (
          <View className="flex-row items-center gap-1">
            <Icon name="sparkles-outline" size={13} tone="accent" />
            <Text variant="caption" tone="accent" className="shrink">
              Needs AI picks
            </Text>
          </View>
        )}
      </Touchable>
      <Toggle
        label={rule.text}
        value={rule.active}
        disabled={isOffline || toggle.isRunning}
        onChange={toggle.run}
      />
    </View>
  );
}

/** A rule kept from a subscription that has ended. It can only be deleted. */
export function PausedRuleRow({ rule }: { rule: Rule }) {
  const deletion = useAction(useDeleteRule());
  const isOffline = useIsOffline();
  return (
    <View className="min-h-[54px] flex-row items-center pr-1">
      <Text tone="secondary" className="flex-1 px-3.5 py-3">
        {rule.text}
      </Text>
      <IconButton
        icon="trash-outline"
        label={`Delete rule: ${rule.text}`}
        tone="secondary"
        disabled={isOffline || deletion.isRunning}
        onPress={() => deletion.run(rule)}
      />
    </View>
  );
}
