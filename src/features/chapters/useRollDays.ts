import { useValue } from '@legendapp/state/react';
import { groupRollDays, type RollDay } from '@/systems/chapters/RollDay';
import type { LibraryAsset } from '@/systems/library/buildLibraryAssets';
import { useSession } from '../common/SessionContext';

/** Every card needs the days, and they change only when the library replaces its list. */
const daysByAssetList = new WeakMap<LibraryAsset[], RollDay[]>();

export function useRollDays(): RollDay[] {
  const { library } = useSession();
  const assets = useValue(library.getAssets);
  const days = daysByAssetList.get(assets) ?? groupRollDays(assets);
  daysByAssetList.set(assets, days);
  return days;
}
