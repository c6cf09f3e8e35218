import { createHash } from 'node:crypto';

const HASH_LENGTH = 12;

/** Returns an id derived from `seed` that is not in `usedIds`, and adds it to `usedIds`. */
export function createId(prefix: string, seed: string, usedIds: Set<string>): string {
  const hash = createHash('sha256').update(seed).digest('hex').slice(0, HASH_LENGTH);
  const id = `${prefix}-${hash}`;
  if (usedIds.has(id)) return createId(prefix, id, usedIds);
  usedIds.add(id);
  return id;
}
