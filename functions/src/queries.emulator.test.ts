import { createTestContext } from '@dev/testing/createTestContext';
import { buildAssetMetadata } from '@dev/testing/factories';
import { createAssetId } from '@domain/asset';
import { REGISTRATION_PAGE_SIZE } from '@domain/limits';
import { MEBIBYTE } from '@domain/uploadLimits';
import { range } from 'es-toolkit';
import { deleteInBatches } from './queries';

/** The emulator does not enforce this limit. */
const MAX_TRANSACTION_BYTES = 10 * MEBIBYTE;
const DOCUMENT_COUNT = 100;
const IOS_LOCAL_ID = 'ED7AC36B-A150-4C38-BB8C-B6D696F4F2ED/L0/001';

const context = createTestContext();
afterAll(() => context.dispose());

test('a batch of deletions fits in a transaction, even of full registration pages', async () => {
  const id = createAssetId('a'.repeat(64), IOS_LOCAL_ID);
  const pageBytes =
    REGISTRATION_PAGE_SIZE *
    JSON.stringify([id, buildAssetMetadata({ id, localId: IOS_LOCAL_ID })]).length;
  const collection = context.db.collection('pages');
  const batch = context.db.batch();
  for (const index of range(DOCUMENT_COUNT)) batch.set(collection.doc(), { index });
  await batch.commit();

  let batchCount = 0;
  await deleteInBatches(collection, async () => ++batchCount === 1);
  const deletedCount = DOCUMENT_COUNT - (await collection.get()).size;
  expect(deletedCount).toBeGreaterThan(0);
  expect(deletedCount * pageBytes).toBeLessThan(MAX_TRANSACTION_BYTES);
});
