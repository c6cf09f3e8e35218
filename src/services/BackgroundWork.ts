export interface BackgroundWork {
  /** Asks the system to run the background task periodically, or to stop doing so. */
  setScheduled(isScheduled: boolean): Promise<void>;
  /**
   * Starts or updates Android's foreground service and its progress notification; null stops it.
   * iOS has no equivalent and relies on background transfers.
   */
  setUploadProgress(progress: { uploadedCount: number; totalCount: number } | null): Promise<void>;
}
