import { getApiErrorReason } from '@domain/apiError';
import { storeSchema } from '@domain/products';
import type { Request, Response } from 'express';
import { logger } from 'firebase-functions';
import type { ServerContext } from '../ServerContext';
import { recordPurchase } from './recordPurchase';

/** Serves `POST /app-store` and `POST /play-store`. Both stores redeliver after any failure status. */
export async function handleStoreNotification(
  context: ServerContext,
  request: Request,
  response: Response
): Promise<void> {
  const { data: store } = storeSchema.safeParse(request.path.split('/').at(-1));
  if (request.method !== 'POST' || !store) {
    response.sendStatus(404);
    return;
  }

  try {
    const purchase = await context.receiptVerifier.verifyNotification(store, request.body);
    if (purchase) await recordPurchase(context, purchase, null);
    response.sendStatus(200);
  } catch (error) {
    const reason = getApiErrorReason(error);
    if (reason === 'receipt-pending') {
      // The store sends another notification when the payment completes.
      response.sendStatus(200);
      return;
    }
    logger.error(`A ${store} notification was not recorded`, error);
    response.sendStatus(reason === 'receipt-invalid' ? 400 : 503);
  }
}
