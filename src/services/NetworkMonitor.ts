/** `cellular` stands for every metered connection. */
export type Connection = 'wifi' | 'cellular' | 'offline';

export interface NetworkMonitor {
  /** Reports the current connection, then each change. Returns the unsubscribe function. */
  subscribe(onChange: (connection: Connection) => void): () => void;
}
