export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  show(notification: { title: string; body: string }): Promise<void>;
  /** Calls `onPress` when the user opens a notification. Returns the unsubscribe function. */
  subscribeToPress(onPress: () => void): () => void;
}
