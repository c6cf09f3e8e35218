import { useValue } from '@legendapp/state/react';
import { Button } from '@/components/Button';
import { getSessionManager } from '@/systems/session/getSessionManager';
import { useSession } from '../common/SessionContext';
import { FullScreenMessage } from './FullScreenMessage';

/** Shown after the first sign-in on a phone, until the server has sent the account. */
export function OpeningAccountScreen() {
  const { account, services } = useSession();
  const isUnreachable = useValue(() => account.status$.get() === 'unreachable');
  if (!isUnreachable) {
    return <FullScreenMessage title="Setting things up" message="Opening your private account." />;
  }
  return (
    <FullScreenMessage
      title="Couldn’t reach Dayroll"
      message="You’re signed in. Check your connection to finish setting up."
    >
      <Button label="Try again" onPress={account.open} />
      <Button label="Sign out" variant="secondary" onPress={getSessionManager(services).signOut} />
    </FullScreenMessage>
  );
}
