import { useValue } from '@legendapp/state/react';
import type { PropsWithChildren } from 'react';
import { Button } from '@/components/Button';
import { useSession } from '../common/SessionContext';
import { FullScreenMessage } from '../launch/FullScreenMessage';

/** Replaces a screen that shows photos while access is denied or revoked. */
export function PhotoAccessGate({ children }: PropsWithChildren) {
  const { library, services } = useSession();
  const isDenied = useValue(() => library.access$.get() === 'denied');
  if (!isDenied) return children;
  return (
    <FullScreenMessage
      title="Dayroll can’t see your photos"
      message="Photo access is turned off. Allow it in your phone’s settings, then come back here."
    >
      <Button label="Open Settings" onPress={() => services.device.openSettings()} />
    </FullScreenMessage>
  );
}
