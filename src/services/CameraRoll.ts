import type { AssetKind } from '@domain/asset';
import type { Coordinates } from '@domain/coordinates';

export type PhotoAccess = 'undetermined' | 'granted' | 'limited' | 'denied';

/** `messaging` covers messaging-app and download albums; `export` is Dayroll's own album. */
export type ItemOrigin = 'camera' | 'screenshot' | 'messaging' | 'export';

/** Metadata that the system lists in bulk. A Live Photo or motion photo is one `photo`. */
export interface CameraRollItem {
  localId: string;
  kind: AssetKind;
  origin: ItemOrigin;
  /** Epoch milliseconds; null when the file has no capture date. */
  capturedAt: number | null;
  modifiedAt: number;
  /** Upright size in pixels; 0 when the system cannot read it. */
  width: number;
  height: number;
  durationSec: number | null;
}

/** Metadata that costs one system call for each asset. */
export interface CaptureDetails {
  location: Coordinates | null;
  utcOffsetMinutes: number | null;
}

export interface CameraRoll {
  getAccess(): Promise<PhotoAccess>;
  requestAccess(): Promise<PhotoAccess>;
  /** Lets the user extend limited access. The new selection is reported through `subscribe`. */
  presentLimitedPicker(): Promise<void>;
  /** Lists newest first, without hidden assets. `offset` is 0 or the end of an earlier page. */
  listItems(page: { offset: number; limit: number }): Promise<CameraRollItem[]>;
  /** Never downloads the original. */
  readDetails(localId: string): Promise<CaptureDetails>;
  /** Returns a URI that `expo-image` draws; for a video, its poster frame. */
  getDisplayUri(localId: string): string;
  /** Returns a playable URI of a video. Rejects with `MediaError`. */
  getPlaybackUri(localId: string): Promise<string>;
  /** Saves `FileStore` files to Dayroll's album, in the order of `paths`. */
  saveFiles(paths: string[]): Promise<void>;
  /** Calls `onChange` when the library changes. Returns the unsubscribe function. */
  subscribe(onChange: () => void): () => void;
}
