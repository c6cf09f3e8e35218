import { useValue } from '@legendapp/state/react';
import { maxBy } from 'es-toolkit';
import { useSession } from '../common/SessionContext';

export function useLatestLiveJob() {
  const { collections } = useSession();
  return useValue(() =>
    maxBy(
      collections.jobs.documents$.get().filter((job) => job.chapter === null),
      (job) => job.createdAt
    )
  );
}
