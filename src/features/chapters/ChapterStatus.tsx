import { isJobOpen } from '@domain/job';
import { Notice } from '@/components/Notice';
import type { ChapterSummary } from '@/systems/chapters/summarizeChapter';
import { formatAssetCount, formatCount } from '@/utils/formatCount';
import { ChapterProgress } from './ChapterProgress';
import { CurateAction } from './CurateAction';

function describeCost({ netCost, refundedCredits }: ChapterSummary): string | undefined {
  const sentences = [
    netCost > 0 && `It cost ${formatCount(netCost, 'credit')}.`,
    refundedCredits > 0 &&
      `We refunded ${formatCount(refundedCredits, 'credit')} for shots we left out.`,
  ];
  return sentences.filter(Boolean).join(' ') || undefined;
}

/** Progress, a failure, the offer for what is not curated yet, or the result. */
export function ChapterStatus({ summary }: { summary: ChapterSummary }) {
  const { state, job, posts, chargeableAssets, refundedCredits } = summary;
  if (job && isJobOpen(job)) return <ChapterProgress job={job} />;

  if (state === 'failed') {
    return (
      <Notice
        isError
        icon="alert-circle-outline"
        title="We couldn’t finish this chapter"
        message={`We’ve refunded ${formatCount(refundedCredits, 'credit')}, so it cost you nothing.`}
      >
        <CurateAction summary={summary} verb="Retry" />
      </Notice>
    );
  }

  if (chargeableAssets.length > 0) {
    return (
      <Notice
        icon="images-outline"
        title={`${formatAssetCount(chargeableAssets)} not curated yet`}
        message={describeCost(summary)}
      >
        <CurateAction summary={summary} verb="Curate" />
      </Notice>
    );
  }

  return (
    <Notice
      icon="checkmark-circle"
      title={
        posts.length > 0
          ? `Ready · ${formatCount(posts.length, 'post')}`
          : 'No posts from these days'
      }
      message={describeCost(summary)}
    />
  );
}
