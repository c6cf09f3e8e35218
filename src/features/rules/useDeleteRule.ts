import { showToast } from '@/components/toast';
import { describeApiError } from '@/features/common/describeApiError';
import { useSession } from '@/features/common/SessionContext';
import type { RuleDraft } from './ruleDraft';

/** Returns a function that deletes a rule and offers Undo. It rejects with `ApiError`. */
export function useDeleteRule() {
  const { account, services } = useSession();
  return async ({ id, text, active }: RuleDraft) => {
    await services.api.call('deleteRule', { id });
    const restoreRule = () =>
      services.api
        .call('saveRule', { id, text, active })
        .catch((error) => showToast({ message: describeApiError(error) }));
    // Only a subscriber can save the rule again.
    const action = account.isSubscribed$.peek()
      ? { label: 'Undo', onPress: restoreRule }
      : undefined;
    showToast({ message: 'Rule deleted', action });
  };
}
