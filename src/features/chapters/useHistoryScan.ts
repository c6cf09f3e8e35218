import { useValue } from '@legendapp/state/react';
import { useEffect, useState } from 'react';
import { logFailure } from '@/utils/logFailure';
import { useSession } from '../common/SessionContext';

/** Reads the old assets' locations, and again when the roll gains some. True after the first run. */
export function useHistoryScan(): boolean {
  const { account, library } = useSession();
  const [isScanned, setIsScanned] = useState(false);
  const includesMessagingAlbums = useValue(account.settings$.includesMessagingAlbums);
  const scanKey = useValue(
    () =>
      library.scanState$.get() === 'complete' &&
      `${library.getItemCount()}/${includesMessagingAlbums}`
  );

  useEffect(() => {
    if (!scanKey) return;
    library.scanHistory().then(() => setIsScanned(true), logFailure('Scanning the history'));
  }, [library, scanKey]);

  return isScanned;
}
