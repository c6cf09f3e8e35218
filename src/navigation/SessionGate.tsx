import { useValue } from '@legendapp/state/react';
import { useServices } from '@/features/common/ServicesContext';
import { SessionContext } from '@/features/common/SessionContext';
import { AccountDeletedScreen } from '@/features/launch/AccountDeletedScreen';
import { RecoveryScreen } from '@/features/launch/RecoveryScreen';
import { WelcomeScreen } from '@/features/welcome/WelcomeScreen';
import { getSessionManager } from '@/systems/session/getSessionManager';
import { SignedInRoot } from './SignedInRoot';

/** Chooses between Welcome and the signed-in app. */
export function SessionGate() {
  const manager = getSessionManager(useServices());
  const state = useValue(manager.getState);
  switch (state.status) {
    case 'loading':
      return null;
    case 'signed-out':
      return <WelcomeScreen />;
    case 'account-deleted':
      return <AccountDeletedScreen onContinue={manager.restart} />;
    case 'failed':
      return <RecoveryScreen onRetry={manager.restart} />;
    case 'signed-in':
      return (
        <SessionContext value={state.session}>
          <SignedInRoot key={state.session.identity.userId} />
        </SessionContext>
      );
  }
}
