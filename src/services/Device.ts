export type HapticKind = 'selection' | 'success';

export interface Device {
  /** Returns the SHA-256 digest of an identifier that survives a reinstall. */
  getDeviceHash(): Promise<string>;
  /** Opens the system's settings page for the app. */
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  playHaptic(kind: HapticKind): void;
  /** Reports whether the app is in the foreground, now and after each change. */
  subscribeToForeground(onChange: (isForeground: boolean) => void): () => void;
}
