import { createHash } from 'node:crypto';
import path from 'node:path';
import { emailSchema } from '@domain/api';
import { identifierSchema, sha256Schema } from '@domain/identifier';
import { memoize } from 'es-toolkit';
import express, { type ErrorRequestHandler } from 'express';
import { ZodError, z } from 'zod';
import { MediaError } from '@/services/MediaProcessor';
import { createDisplayCache } from '../device/createDisplayCache';
import { resolveInside } from '../device/resolveInside';
import type { SeedRequest } from '../preview/protocol';
import { createTestLogin } from '../stack/connectAdmin';
import type { StackLayout } from '../stack/stackLayout';
import type { Inbox } from '../stack/startInbox';
import type { LoadRoll } from './createRollCatalog';
import { seedAccount } from './seedAccount';
import { getPhoneDirectory } from './serveHardware';

const MAX_LISTED_ITEM_COUNT = 300;
const seedRequestSchema = z.object({
  email: emailSchema,
  deviceHash: sha256Schema.optional(),
  roll: identifierSchema,
});
/** The stack's files lie under `.dev/`. */
const SEND_OPTIONS = { dotfiles: 'allow' } as const;

export interface ApiDependencies {
  layout: StackLayout;
  inbox: Pick<Inbox, 'listMessages'>;
  loadRoll: LoadRoll;
}

const handleError: ErrorRequestHandler = (error: Error, _request, response, next) => {
  if (response.headersSent) return next(error);
  const status = error instanceof ZodError ? 400 : error instanceof MediaError ? 404 : 500;
  response.status(status).type('text').send(error.message);
};

export function createApiRouter({ layout, inbox, loadRoll }: ApiDependencies) {
  const router = express.Router();
  const loadDisplayCache = memoize(async (roll: string) =>
    createDisplayCache({
      cameraRoll: await loadRoll(roll),
      cacheDirectory: path.join(layout.directory, 'display-cache'),
    })
  );

  router.get('/backend', (_request, response) => response.json(layout.backend));
  router.get('/inbox', (_request, response) => response.json(inbox.listMessages()));

  router.get('/rolls/:roll/items', async ({ params }, response) => {
    const roll = await loadRoll(params.roll);
    response.json(await roll.listItems({ offset: 0, limit: MAX_LISTED_ITEM_COUNT }));
  });

  router.get('/rolls/:roll/:form', async ({ params, query }, response) => {
    const cache = await loadDisplayCache(params.roll);
    const getFile = params.form === 'video' ? cache.getPlaybackFile : cache.getThumbnailFile;
    response.sendFile(await getFile(z.string().parse(query.localId)), SEND_OPTIONS);
  });

  router.get('/phones/:phoneId/file', ({ params, query }, response) => {
    const directory = getPhoneDirectory(layout, params.phoneId);
    response.sendFile(resolveInside(directory, z.string().parse(query.path)), SEND_OPTIONS);
  });

  router.post('/seeded-account', express.json(), async ({ body }, response) => {
    const { email, roll, ...request }: SeedRequest = seedRequestSchema.parse(body);
    const { userId, customToken } = await createTestLogin(layout, email);
    const deviceHash = request.deviceHash ?? createHash('sha256').update(userId).digest('hex');
    await seedAccount(layout, { email, deviceHash }, await loadRoll(roll));
    response.json({ deviceHash, customToken });
  });

  return router.use(handleError);
}
