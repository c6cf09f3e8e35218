import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  Query,
  Transaction,
} from 'firebase-admin/firestore';

const UPDATE_BATCH_SIZE = 400;
/** A transaction's 10 MiB includes the documents that it deletes; a registration page has 150 KB. */
const DELETE_BATCH_SIZE = 50;

type BatchGuard = (transaction: Transaction) => Promise<boolean>;

/** Returns the data of every document that `query` matches. */
export async function readAll<Data>(query: Query<Data>, transaction?: Transaction) {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => document.data());
}

/** Like `readAll`, and transfers only `fields`. */
export function readFields<Data, Field extends keyof Data & string>(
  query: Query<Data>,
  fields: Field[],
  transaction?: Transaction
): Promise<Pick<Data, Field>[]> {
  return readAll(query.select(...fields) as Query<Pick<Data, Field>>, transaction);
}

/** Returns the documents among `ids` that exist, by id, in one round trip. */
export async function readByIds<Data extends DocumentData>(
  collection: CollectionReference<Data>,
  ids: string[],
  transaction?: Transaction
): Promise<Map<string, Data>> {
  if (ids.length === 0) return new Map();
  const references = [...new Set(ids)].map((id) => collection.doc(id));
  const snapshots = await (transaction
    ? transaction.getAll(...references)
    : collection.firestore.getAll(...references));
  return new Map(snapshots.filter(({ exists }) => exists).map((s) => [s.id, s.data() as Data]));
}

/** Applies `fields`, which must remove a document from the result, to each match of `query`. */
export function updateInBatches(query: Query, fields: DocumentData, shouldContinue?: BatchGuard) {
  return writeInBatches(
    query,
    UPDATE_BATCH_SIZE,
    (transaction, reference) => transaction.update(reference, fields),
    shouldContinue
  );
}

export function deleteInBatches(query: Query, shouldContinue?: BatchGuard) {
  return writeInBatches(
    query,
    DELETE_BATCH_SIZE,
    (transaction, reference) => transaction.delete(reference),
    shouldContinue
  );
}

/** Runs transactions until `query` has no match left. Each one first runs `shouldContinue`. */
async function writeInBatches(
  query: Query,
  batchSize: number,
  write: (transaction: Transaction, reference: DocumentReference) => void,
  shouldContinue: BatchGuard = async () => true
): Promise<void> {
  let writeCount: number;
  do {
    writeCount = await query.firestore.runTransaction(async (transaction) => {
      if (!(await shouldContinue(transaction))) return 0;
      const batch = await transaction.get(query.select().limit(batchSize));
      for (const { ref } of batch.docs) write(transaction, ref);
      return batch.size;
    });
  } while (writeCount === batchSize);
}
