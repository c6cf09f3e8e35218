import { z } from 'zod';
import { pointSchema } from './crop';
import { identifierSchema } from './identifier';
import { MAX_CAPTION_LENGTH, MAX_CAROUSEL_SLIDE_COUNT } from './limits';

const slideId = identifierSchema;
const index = z.int().nonnegative().lt(MAX_CAROUSEL_SLIDE_COUNT);

/** Every edit that a user can make to a post, except Refine, which needs a curator. */
export const postChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('keep'), slideId, isKept: z.boolean() }),
  z.object({ type: z.literal('swap'), slideId, replacementAssetId: identifierSchema }),
  z.object({ type: z.literal('crop'), slideId, center: pointSchema }),
  z.object({ type: z.literal('cover'), slideId }),
  // Undoes `cover`.
  z.object({ type: z.literal('move'), slideId, index }),
  z.object({ type: z.literal('remove'), slideId }),
  // Undoes `remove`.
  z.object({ type: z.literal('restore'), slideId, assetId: identifierSchema, index }),
  z.object({ type: z.literal('aspect'), aspect: z.enum(['4:5', '1:1']) }),
  z.object({ type: z.literal('caption'), caption: z.string().max(MAX_CAPTION_LENGTH) }),
  z.object({
    type: z.literal('state'),
    state: z.enum(['ready', 'stashed', 'posted', 'discarded']),
    /** When the user acted, which for an offline change precedes its arrival. */
    changedAt: z.int().positive(),
  }),
]);
export type PostChange = z.infer<typeof postChangeSchema>;
