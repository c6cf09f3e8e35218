import { assetMetadataSchema, isChargeable } from '@domain/asset';
import { isNearHome } from '@domain/findHome';
import type { Chapter, Job } from '@domain/job';
import { REGISTRATION_PAGE_SIZE } from '@domain/limits';
import { getLiveWindowStart, type LocalDate } from '@domain/localDate';
import { type Observable, ObservableHint, observable } from '@legendapp/state';
import { chunk } from 'es-toolkit';
import uuid from 'react-native-uuid';
import { disposeOnAbort } from '@/utils/disposeOnAbort';
import { getPhoneDate } from '@/utils/formatDate';
import type { LibraryAsset } from '../library/buildLibraryAssets';
import type { Library } from '../library/createLibrary';
import type { Collections } from '../session/createCollections';
import type { SessionScope } from '../session/SessionScope';

interface CurationRequest {
  assets: LibraryAsset[];
  chapter: Chapter | null;
  /** The price that the user saw. */
  maxCreditCost: number;
  isAutomatic?: boolean;
}

/** Starts curation jobs. Each `get` method is reactive. */
export interface Curation {
  /** The first day of the live window; it moves on when the app returns to the foreground. */
  liveWindowStart$: Observable<LocalDate>;
  /** True while a request to start a job is in flight. */
  isStarting$: Observable<boolean>;
  /** Returns the subset of `assets` that costs a credit each. */
  getChargeableAssets(assets: LibraryAsset[]): LibraryAsset[];
  /** Returns the phone's assets in the live window. */
  getLiveAssets(): LibraryAsset[];
  /** Rejects with `ApiError`. */
  start(request: CurationRequest): Promise<Job>;
  cancel(jobId: string): Promise<void>;
}

export function createCuration(
  scope: SessionScope,
  { library, collections }: { library: Library; collections: Collections }
): Curation {
  const { api } = scope.services;
  const getWindowStart = () => getLiveWindowStart(getPhoneDate(scope.getNow()));
  const liveWindowStart$ = observable(getWindowStart());
  const isStarting$ = observable(false);
  disposeOnAbort(
    scope.signal,
    scope.isForeground$.onChange(() => liveWindowStart$.set(getWindowStart()))
  );

  // A skipped asset is not offered again.
  const settledAssets$ = observable(() => {
    const assets = collections.assets.documents$
      .get()
      .filter((asset) => !isChargeable(asset) || asset.uploadState === 'skipped');
    return ObservableHint.opaque({ ids: new Set(assets.map(({ id }) => id)) });
  });

  function getChargeableAssets(assets: LibraryAsset[]) {
    const { ids } = settledAssets$.get();
    return assets.filter(({ id }) => !ids.has(id));
  }

  async function start({ assets, chapter, maxCreditCost, isAutomatic = false }: CurationRequest) {
    const jobId = uuid.v4();
    isStarting$.set(true);
    try {
      for (const [pageIndex, page] of chunk(assets, REGISTRATION_PAGE_SIZE).entries()) {
        const metadata = page.map((asset) => assetMetadataSchema.parse(asset));
        await api.call('registerAssets', { jobId, pageIndex, assets: metadata });
      }
      // Old coordinates stay on the phone, so the hint is a location that this job sends anyway.
      const home = await library.findHome();
      const homeLocation = assets.find(({ location }) => isNearHome(location, home))?.location;
      const request = { jobId, chapter, maxCreditCost, isAutomatic, homeLocation };
      const job = await api.call('startCuration', request);
      const isListed = collections.jobs.documents$.peek().some(({ id }) => id === job.id);
      if (!isListed) collections.jobs.put(job);
      return job;
    } finally {
      isStarting$.set(false);
    }
  }

  return {
    liveWindowStart$,
    isStarting$,
    getChargeableAssets,
    getLiveAssets() {
      const windowStart = liveWindowStart$.get();
      return library.getAssets().filter((asset) => asset.date >= windowStart);
    },
    start,
    async cancel(jobId) {
      await api.call('cancelJob', { jobId });
    },
  };
}
