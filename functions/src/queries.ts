import type {
  CollectionReference,
  DocumentData,
  Query,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';

const BATCH_SIZE = 400;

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

/**
 * Calls `write` for each match of `query`, in transactions of bounded size, until none is left.
 * `write` must remove the document from the result. Each transaction first runs `shouldContinue`.
 */
export async function writeInBatches(
  query: Query,
  write: (transaction: Transaction, document: QueryDocumentSnapshot) => void,
  shouldContinue: (transaction: Transaction) => Promise<boolean> = async () => true
): Promise<void> {
  let writeCount: number;
  do {
    writeCount = await query.firestore.runTransaction(async (transaction) => {
      if (!(await shouldContinue(transaction))) return 0;
      const batch = await transaction.get(query.select().limit(BATCH_SIZE));
      for (const document of batch.docs) write(transaction, document);
      return batch.size;
    });
  } while (writeCount === BATCH_SIZE);
}

export function deleteInBatches(
  query: Query,
  shouldContinue?: (transaction: Transaction) => Promise<boolean>
): Promise<void> {
  return writeInBatches(query, (transaction, { ref }) => transaction.delete(ref), shouldContinue);
}
