import type { Chapter } from '@domain/job';
import { useValue } from '@legendapp/state/react';
import { type ChapterSummary, summarizeChapter } from '@/systems/chapters/summarizeChapter';
import { useSession } from '../common/SessionContext';
import { useRollDays } from './useRollDays';

export function useChapterSummary(chapter: Chapter): ChapterSummary {
  const { collections, curation, posts } = useSession();
  const days = useRollDays();
  return useValue(() =>
    summarizeChapter(chapter, {
      days,
      jobs: collections.jobs.documents$.get(),
      posts: posts.posts$.get(),
      getChargeableAssets: curation.getChargeableAssets,
    })
  );
}
