import { getApiErrorReason } from '@domain/apiError';
import { FREE_GRANT_CREDITS } from '@domain/limits';
import { DAY_MS } from '@domain/localDate';
import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { consumeRateLimit } from '../api/consumeRateLimit';
import { readActiveUser } from '../api/readActiveUser';
import { writeCreditEntry } from '../credits/writeCreditEntry';
import { getUserReferences } from '../references';
import type { ServerContext, UserContext } from '../ServerContext';

const GRANT_ENTRY_ID = 'grant';
/** The phone reports its own hash, so only this limit bounds a caller who invents hashes. */
const MAX_DAILY_GRANTS_PER_CALLER = 5;

/** Document `deviceGrants/{deviceHash}`. */
interface DeviceGrant {
  /** Null once the account is deleted. */
  userId: string | null;
  grantedCredits: number;
  grantedAt: number;
}

function getDeviceGrants(db: Firestore): CollectionReference<DeviceGrant> {
  return db.collection('deviceGrants') as CollectionReference<DeviceGrant>;
}

async function isGrantDue(
  { db, userId }: UserContext,
  deviceHash: string,
  transaction?: Transaction
) {
  const snapshots = await (transaction ?? db).getAll<object, object>(
    getDeviceGrants(db).doc(deviceHash),
    getUserReferences(db, userId).creditEntries.doc(GRANT_ENTRY_ID)
  );
  return snapshots.every((snapshot) => !snapshot.exists);
}

/** Grants the free credits once a device and once an account. A rate-limited grant stays due. */
export async function grantFreeCredits(context: UserContext, deviceHash: string): Promise<void> {
  if (!(await isGrantDue(context, deviceHash))) return;
  try {
    await consumeRateLimit(context, {
      key: `grant:${context.callerAddress}`,
      maxCount: MAX_DAILY_GRANTS_PER_CALLER,
      windowMs: DAY_MS,
    });
  } catch (error) {
    if (getApiErrorReason(error) === 'rate-limited') return;
    throw error;
  }

  await context.db.runTransaction(async (transaction) => {
    const user = await readActiveUser(context, context.userId, transaction);
    if (!(await isGrantDue(context, deviceHash, transaction))) return;
    transaction.create(getDeviceGrants(context.db).doc(deviceHash), {
      userId: user.id,
      grantedCredits: FREE_GRANT_CREDITS,
      grantedAt: context.getNow(),
    });
    writeCreditEntry(context, transaction, user, {
      id: GRANT_ENTRY_ID,
      delta: FREE_GRANT_CREDITS,
      reason: 'grant',
      refId: deviceHash,
    });
  });
}

/** The device's hash outlives the account, so that the device gets no second grant. */
export async function unlinkDeviceGrant({ db }: ServerContext, userId: string): Promise<void> {
  const { docs } = await getDeviceGrants(db).where('userId', '==', userId).get();
  await Promise.all(docs.map(({ ref }) => ref.update({ userId: null })));
}
