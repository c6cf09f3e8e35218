import { createFakeReceipt } from '@dev/fakeReceipt';
import { createTestContext } from '@dev/testing/createTestContext';
import { buildPhotos, readUserState, startJob, uploadPhotos } from '@dev/testing/jobScenario';
import { getApiErrorReason } from '@domain/apiError';
import { getLocalDate } from '@domain/localDate';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { redeemReceipt } from '../billing/redeemReceipt';
import { cancelJob } from '../jobs/cancelJob';
import { curateDay } from '../jobs/curateDay';
import { endJob } from '../jobs/endJob';
import type { UserContext } from '../ServerContext';

/** The emulator resolves each lock conflict by a timeout of seconds. */
const TEST_TIMEOUT_MS = 180_000;
const INITIAL_BALANCE = 8;
const PACK_CREDITS = 500;
const UPLOADED_PHOTOS = buildPhotos(3);

const context = createTestContext();
afterAll(() => context.dispose());

const redeemPack = (user: UserContext) =>
  redeemReceipt(
    user,
    createFakeReceipt({ productId: 'dayroll_credits_500', purchaseId: user.userId })
  );

const OPERATIONS = {
  // The asset lists overlap each other and the running job, as two phones' lists would.
  startA: (user) => startJob(user, buildPhotos(7), { jobId: 'a' }),
  startB: (user) => startJob(user, buildPhotos(6, { firstIndex: 4 }), { jobId: 'b' }),
  cancel: (user) => cancelJob(user, { jobId: 'running' }),
  fail: (user) => endJob(user, user.userId, 'running', 'failed'),
  curate: (user) => curateDay(user, user.userId, getLocalDate(UPLOADED_PHOTOS[0])),
  redeemPack,
} satisfies Record<string, (user: UserContext) => Promise<unknown>>;
type OperationName = keyof typeof OPERATIONS;

/** Runs the operations at once beside a running job, and checks the ledger against the jobs. */
async function checkConcurrentOperations(names: OperationName[]) {
  const user = await context.createUser({ creditBalance: INITIAL_BALANCE });
  await startJob(user, UPLOADED_PHOTOS, { jobId: 'running' });
  await uploadPhotos(user, UPLOADED_PHOTOS);

  await Promise.all(
    names.map((name) =>
      OPERATIONS[name](user).catch((error) => {
        if (getApiErrorReason(error) !== 'insufficient-credits') throw error;
      })
    )
  );
  await context.drainTasks();

  const { balance, entries, jobs, assets } = await readUserState(user);
  const income = INITIAL_BALANCE + (names.includes('redeemPack') ? PACK_CREDITS : 0);
  const paidAssets = assets.filter((asset) => asset.jobId || (asset.isCurated && !asset.excluded));
  expect(balance).toBeGreaterThanOrEqual(0);
  expect(balance).toBe(sumBy(entries, ({ delta }) => delta));
  expect(balance).toBe(income - sumBy(jobs, (job) => job.creditCost - job.refundedCredits));
  expect(balance).toBe(income - paidAssets.length);
}

test(
  'concurrent starts, refunds, tasks and receipts apply once and never overdraw',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.constantFrom(...(Object.keys(OPERATIONS) as OperationName[])), {
          minLength: 4,
          maxLength: 5,
        }),
        checkConcurrentOperations
      ),
      {
        seed: 6,
        numRuns: 5,
        endOnFailure: true,
        examples: [
          [['startA', 'startA', 'startB']],
          [['cancel', 'fail', 'redeemPack', 'redeemPack']],
        ],
      }
    ),
  TEST_TIMEOUT_MS
);
