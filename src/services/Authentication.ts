import type { PlatformCredential } from './PlatformSignIn';

export interface Identity {
  userId: string;
  email: string | null;
  /** Deleting such an account must revoke the Apple token. */
  isLinkedToApple: boolean;
}

export interface Authentication {
  /** Reports the restored session or null, then each change. Returns the unsubscribe function. */
  subscribe(onChange: (identity: Identity | null) => void): () => void;
  signInWithCustomToken(customToken: string): Promise<void>;
  signInWithCredential(credential: PlatformCredential): Promise<void>;
  getIdToken(options?: { forceRefresh: boolean }): Promise<string>;
  revokeAppleAccess(authorizationCode: string): Promise<void>;
  signOut(): Promise<void>;
}
