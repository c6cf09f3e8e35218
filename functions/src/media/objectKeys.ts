import type { UploadIdentity } from '@domain/uploadProtocol';

export function getUserPrefix(userId: string): string {
  return `${userId}/`;
}

export function getAssetPrefix(userId: string, assetId: string): string {
  return `${getUserPrefix(userId)}${assetId}/`;
}

/** The key holds the hash, so a replacement never overwrites the object that a document names. */
export function getImageKey(userId: string, assetId: string, hash: string): string {
  return `${getAssetPrefix(userId, assetId)}${hash}.jpg`;
}

export function getChunkPrefix(userId: string, { assetId, sha256 }: UploadIdentity): string {
  return `${getAssetPrefix(userId, assetId)}${sha256}/`;
}

export function getChunkKey(userId: string, upload: UploadIdentity, chunkIndex: number): string {
  return `${getChunkPrefix(userId, upload)}${chunkIndex}.chunk`;
}
