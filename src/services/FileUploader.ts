export interface FileUploadRequest {
  url: string;
  headers: Record<string, string>;
  /** The `FileStore` path of the request body. */
  path: string;
  /** Whether the system should continue the transfer while the app is suspended. */
  isBackgroundTransfer: boolean;
  signal: AbortSignal;
  onProgress?(sentBytes: number): void;
}

export interface FileUploader {
  /** Sends a PUT request. Resolves with any HTTP status; rejects when no response arrives. */
  upload(request: FileUploadRequest): Promise<{ status: number; body: string }>;
}
