/** Durable bytes. Every key starts with `${userId}/`. */
export interface ObjectStore {
  put(key: string, body: Buffer): Promise<void>;
  /** Returns null if the key is missing. */
  get(key: string): Promise<Buffer | null>;
  list(prefix: string): Promise<{ key: string; size: number; modifiedAt: number }[]>;
  /** A missing key is a success. */
  remove(keys: string[]): Promise<void>;
}
