/** The user's private remote copies. */
export interface MediaStore {
  remove(assetId: string): Promise<void>;
  removeAll(): Promise<void>;
}
