import { useValue } from '@legendapp/state/react';
import { useSession } from '@/features/common/SessionContext';

export function useAiAvailability(): 'on' | 'declined' | 'not-configured' {
  const { account } = useSession();
  return useValue(() => {
    if (!account.isModelConfigured$.get()) return 'not-configured';
    return account.user$.get()?.preferences.hasAiConsent ? 'on' : 'declined';
  });
}
