import type { Size } from '@domain/crop';
import type { ActionCrop } from 'expo-image-manipulator';
import { getFakeAsset } from './fakeMediaLibrary';

export const imageMemory = { liveCount: 0, liveOriginalCount: 0, peakOriginalCount: 0 };

function createImage({ width, height }: Size, isOriginal: boolean) {
  const originalCount = Number(isOriginal);
  imageMemory.liveCount++;
  imageMemory.liveOriginalCount += originalCount;
  imageMemory.peakOriginalCount = Math.max(
    imageMemory.peakOriginalCount,
    imageMemory.liveOriginalCount
  );
  return {
    width,
    height,
    release() {
      imageMemory.liveCount--;
      imageMemory.liveOriginalCount -= originalCount;
    },
  };
}

/** Tracks sizes and releases. A width of 0 stands for an undecodable file. */
function manipulate(source: string | Size) {
  const isOriginal = typeof source === 'string';
  let size: Size = isOriginal ? getFakeAsset(source) : source;
  return {
    crop(rectangle: ActionCrop['crop']) {
      const { originX, originY, width, height } = rectangle;
      if (originX + width > size.width || originY + height > size.height) {
        throw new Error('The crop is outside the image');
      }
      size = rectangle;
    },
    resize(outputSize: Size) {
      size = outputSize;
    },
    async renderAsync() {
      if (size.width === 0) throw new Error('Loading bitmap failed');
      return createImage(size, isOriginal);
    },
    release() {},
  };
}

export const imageManipulatorMock = { ImageManipulator: { manipulate } };
