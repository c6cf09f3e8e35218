import { File } from 'expo-file-system';
import type { FileUploader } from '@/services/FileUploader';
import { getFileUri } from './paths';

export function createFileUploader(): FileUploader {
  return {
    async upload({ url, headers, path, isBackgroundTransfer, signal, onProgress }) {
      const file = new File(getFileUri(path));
      // An iOS background session raises an uncatchable exception for a missing file.
      if (!file.exists) throw new Error(`The request body at path=${path} does not exist`);

      const task = file.createUploadTask(url, {
        httpMethod: 'PUT',
        headers,
        sessionType: isBackgroundTransfer ? 'background' : 'foreground',
        signal,
        onProgress: ({ bytesSent }) => onProgress?.(bytesSent),
      });
      try {
        const { status, body } = await task.uploadAsync();
        return { status, body };
      } finally {
        task.release();
      }
    },
  };
}
