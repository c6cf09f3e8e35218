import { MAX_CAPTION_LENGTH, MAX_HASHTAG_COUNT } from '@domain/limits';
import { z } from 'zod';
import type { CaptionRequest, Curator, NoteIntent } from '../Curator';
import { heuristicCurator } from '../heuristic/heuristicCurator';
import { createTimeFormatter } from '../heuristic/vocabulary';
import { applyVoice, namesHomeTown } from '../learning/applyVoice';
import { findHashtags, getCaptionKey } from '../learning/captionText';
import { assessWithModel } from './assessWithModel';
import { createModelClient, type ModelClient } from './createModelClient';
import type { ModelSettings } from './ModelSettings';
import { CAPTION_INSTRUCTIONS, NOTE_INSTRUCTIONS } from './prompts';

const REQUEST_TIMEOUT_MS = 90_000;
const MAX_RECENT_CAPTION_COUNT = 10;

const captionSchema = z.object({ caption: z.string() });
const intentSchema = z.object({
  replacementScope: z.enum(['none', 'slide', 'post']),
  slideCountChange: z.number(),
  changesCaption: z.boolean(),
});
const formatLocalTime = createTimeFormatter({ dateStyle: 'full', timeStyle: 'short' });

/** Judges with a vision model. Measurements stand in for whatever it refuses or gets wrong. */
export function createModelCurator(
  settings: ModelSettings,
  timeoutMs = REQUEST_TIMEOUT_MS
): Curator {
  const requestReply = createModelClient(settings, timeoutMs);
  return {
    assessShots: (request) => assessWithModel(requestReply, request),
    writeCaption: (request) => writeCaption(requestReply, request),
    interpretNote: (note, slideCount) => interpretNote(requestReply, note, slideCount),
  };
}

async function writeCaption(requestReply: ModelClient, request: CaptionRequest): Promise<string> {
  const { type, town, voice, revision, slides, usedCaptions } = request;
  const reply = await requestReply({
    instructions: CAPTION_INSTRUCTIONS,
    content: JSON.stringify({
      type,
      town,
      voice,
      revision,
      slides: slides.map(({ asset, whyLine }) => ({
        description: whyLine,
        localTime: formatLocalTime(asset),
      })),
      recentCaptions: [...usedCaptions].slice(-MAX_RECENT_CAPTION_COUNT),
    }),
    schema: captionSchema,
  });
  const text = reply?.caption.trim() ?? '';
  // A note such as "no emoji" overrides the learned voice.
  const caption = revision ? text : applyVoice(text, request);
  return text !== '' && isValidCaption(caption, request)
    ? caption
    : heuristicCurator.writeCaption(request);
}

function isValidCaption(caption: string, request: CaptionRequest): boolean {
  const usedKeys = request.revision ? [] : [...request.usedCaptions].map(getCaptionKey);
  return (
    caption.length <= MAX_CAPTION_LENGTH &&
    findHashtags(caption).length <= MAX_HASHTAG_COUNT &&
    !namesHomeTown(caption, request) &&
    !usedKeys.includes(getCaptionKey(caption))
  );
}

async function interpretNote(
  requestReply: ModelClient,
  note: string,
  slideCount: number
): Promise<NoteIntent | null> {
  const reply = await requestReply({
    instructions: NOTE_INSTRUCTIONS,
    content: JSON.stringify({ note, slideCount }),
    schema: intentSchema,
  });
  if (!reply) return heuristicCurator.interpretNote(note, slideCount);
  const slideCountChange = Math.round(reply.slideCountChange);
  const isEmpty = reply.replacementScope === 'none' && !slideCountChange && !reply.changesCaption;
  return isEmpty ? null : { ...reply, slideCountChange, criterion: 'fits your note better' };
}
