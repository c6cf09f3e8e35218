import { useValue } from '@legendapp/state/react';
import { useState } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListRow } from '@/components/ListRow';
import { getSessionManager } from '@/systems/session/getSessionManager';
import { formatCount } from '@/utils/formatCount';
import { useSession } from '../common/SessionContext';
import { useAction } from '../common/useAction';

export function SignOutRow() {
  const { posts, services } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const pendingChangeCount = useValue(posts.pendingChangeCount$);
  const signOut = useAction(getSessionManager(services).signOut);
  const hasPendingChanges = pendingChangeCount > 0;
  return (
    <>
      <ListRow icon="log-out-outline" title="Sign out" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Sign out?"
        message={
          hasPendingChanges
            ? `${formatCount(pendingChangeCount, 'change hasn’t', 'changes haven’t')} synced yet and will be lost. Go online first to keep your work.`
            : 'Uploads stop, and your picks leave this phone. They’ll be here when you sign in again.'
        }
        confirmLabel={hasPendingChanges ? 'Sign out anyway' : 'Sign out'}
        isRunning={signOut.isRunning}
        onConfirm={() => signOut.run()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
