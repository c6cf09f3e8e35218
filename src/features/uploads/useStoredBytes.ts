import { useValue } from '@legendapp/state/react';
import { sumBy } from 'es-toolkit';
import { useSession } from '../common/SessionContext';

export function useStoredBytes(): number {
  const { collections } = useSession();
  return useValue(() => sumBy(collections.assets.documents$.get(), (asset) => asset.storedBytes));
}
