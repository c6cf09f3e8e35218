import { pointSchema } from '@domain/crop';
import { MAX_WHY_LINE_LENGTH } from '@domain/limits';
import type { UserContent } from 'ai';
import { chunk, clamp, compact, groupBy } from 'es-toolkit';
import sharp from 'sharp';
import { z } from 'zod';
import type { Assessment, AssessmentRequest } from '../Curator';
import { heuristicCurator } from '../heuristic/heuristicCurator';
import { doesRuleRequireAi } from '../rules';
import type { ModelClient } from './createModelClient';
import { ASSESSMENT_INSTRUCTIONS } from './prompts';

const MAX_BATCH_IMAGE_COUNT = 20;
/** One request at a time would take a day of thousands of photos past the task's timeout. */
const MAX_CONCURRENT_REQUEST_COUNT = 4;
const MAX_ASSESSED_TAKE_COUNT = 3;
/** Enough to judge faces, and keeps a full batch at a few megabytes. */
const MODEL_IMAGE_EDGE_PX = 1024;
/** The model judges content; measurement sees blur better than a downscaled copy shows it. */
const MODEL_SCORE_SHARE = 0.75;
const MIN_POSTABLE_SCORE = 0.2;
/** A claim about position becomes false when the user reorders the slides. */
const POSITION_CLAIM_PATTERN =
  /\b(opener|(opens|closes|ends|starts) the (set|post|carousel)|(first|last|next|final) slide|(the|as a) cover\b(?! of))/i;

/** Ranges are checked per entry, so that one bad value does not discard the whole batch. */
const verdictSchema = z.object({
  id: z.string(),
  score: z.number(),
  breaksRule: z.boolean(),
  noteMatch: z.number(),
  subjectCenter: z.object({ x: z.number(), y: z.number() }).nullable(),
  whyLine: z.string(),
});
const replySchema = z.object({ images: z.array(verdictSchema).min(1) });
type Verdict = z.infer<typeof verdictSchema>;

export async function assessWithModel(
  requestReply: ModelClient,
  request: AssessmentRequest
): Promise<Assessment[]> {
  const measured = await heuristicCurator.assessShots(request);
  const assessments: Assessment[] = [];
  for (const batches of chunk(createBatches(measured), MAX_CONCURRENT_REQUEST_COUNT)) {
    const results = await Promise.all(
      batches.map((batch) => assessBatch(requestReply, batch, request))
    );
    assessments.push(...results.flat());
  }
  return assessments;
}

async function assessBatch(
  requestReply: ModelClient,
  batch: Assessment[],
  request: AssessmentRequest
): Promise<Assessment[]> {
  const { rules } = request;
  const verdicts = await requestVerdicts(requestReply, batch, request);
  return batch.flatMap((assessment, index) => {
    const verdict = verdicts.find(({ id }) => id === getImageId(index));
    // An image without a verdict was not checked against the rules, so it is not posted.
    if (!verdict) return rules.some(doesRuleRequireAi) ? [] : assessment;
    return verdict.breaksRule && rules.length > 0 ? [] : applyVerdict(assessment, verdict);
  });
}

/** The takes of one shot share a batch, so that the model can compare them. */
function createBatches(assessments: Assessment[]): Assessment[][] {
  const batches: Assessment[][] = [];
  for (const allTakes of Object.values(groupBy(assessments, ({ shot }) => shot.id))) {
    const takes = allTakes.slice(0, MAX_ASSESSED_TAKE_COUNT);
    const batch = batches.at(-1);
    if (batch && batch.length + takes.length <= MAX_BATCH_IMAGE_COUNT) batch.push(...takes);
    else batches.push(takes);
  }
  return batches;
}

async function requestVerdicts(
  requestReply: ModelClient,
  batch: Assessment[],
  { rules, note, profile, loadImage }: AssessmentRequest
): Promise<Verdict[]> {
  const imageParts = await Promise.all(
    batch.map(async ({ asset, shot }, index) => {
      const image = await loadImage(asset);
      if (!image) return null;
      const label = {
        id: getImageId(index),
        shot: batch.findIndex((other) => other.shot === shot) + 1,
        kind: asset.kind === 'video' ? 'video keyframe' : 'photo',
      };
      return [
        { type: 'text', text: JSON.stringify(label) },
        { type: 'image', image: await downscaleImage(image), mediaType: 'image/jpeg' },
      ] satisfies UserContent;
    })
  );
  const parts = compact(imageParts).flat();
  if (parts.length === 0) return [];
  const preferences = { rules, note, recentDecisions: profile.recentDecisions };
  const reply = await requestReply({
    instructions: ASSESSMENT_INSTRUCTIONS,
    content: [{ type: 'text', text: JSON.stringify(preferences) }, ...parts],
    schema: replySchema,
  });
  const sentIds = imageParts.map((part, index) => part && getImageId(index));
  return reply?.images.filter(({ id }) => sentIds.includes(id)) ?? [];
}

/** Asset ids contain a device hash, so the model sees only positions in the batch. */
function getImageId(index: number): string {
  return `image-${index + 1}`;
}

function downscaleImage(image: Buffer): Promise<Buffer> {
  return sharp(image)
    .resize(MODEL_IMAGE_EDGE_PX, MODEL_IMAGE_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();
}

function applyVerdict(assessment: Assessment, verdict: Verdict): Assessment {
  const whyLine = verdict.whyLine.replace(/\s+/g, ' ').trim();
  const isValidWhyLine =
    whyLine !== '' &&
    whyLine.length <= MAX_WHY_LINE_LENGTH &&
    !POSITION_CLAIM_PATTERN.test(whyLine);
  return {
    ...assessment,
    score:
      MODEL_SCORE_SHARE * clamp(verdict.score, 0, 1) + (1 - MODEL_SCORE_SHARE) * assessment.score,
    isPostable: verdict.score >= MIN_POSTABLE_SCORE,
    noteMatch: clamp(verdict.noteMatch, 0, 1),
    subjectCenter: pointSchema.safeParse(verdict.subjectCenter).data ?? null,
    whyLine: isValidWhyLine ? whyLine : null,
  };
}
