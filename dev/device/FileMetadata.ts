import type { CameraRollItem, CaptureDetails } from '@/services/CameraRoll';

/** What a photo or video file records about itself. */
export interface FileMetadata
  extends CaptureDetails,
    Pick<CameraRollItem, 'capturedAt' | 'width' | 'height' | 'durationSec'> {
  isScreenshot: boolean;
}

export const EMPTY_METADATA: FileMetadata = {
  capturedAt: null,
  utcOffsetMinutes: null,
  location: null,
  width: 0,
  height: 0,
  durationSec: null,
  isScreenshot: false,
};
