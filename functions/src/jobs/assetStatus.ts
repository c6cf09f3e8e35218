import type { Asset, UploadState } from '@domain/asset';

export const AWAITED_UPLOAD_STATES: UploadState[] = ['pending', 'uploading'];

/** True while the phone is expected to send the asset's pixels. */
export function isUploadAwaited(asset: Pick<Asset, 'isAnalyzed' | 'uploadState'>): boolean {
  return !asset.isAnalyzed && AWAITED_UPLOAD_STATES.includes(asset.uploadState);
}
