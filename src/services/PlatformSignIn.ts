export type SignInProvider = 'apple' | 'google';

export type PlatformCredential =
  | { provider: 'apple'; idToken: string; rawNonce: string; authorizationCode: string }
  | { provider: 'google'; idToken: string };

export interface PlatformSignIn {
  providers: readonly SignInProvider[];
  /** Shows the system's sign-in sheet. Resolves with null if the user cancels. */
  requestCredential(provider: SignInProvider): Promise<PlatformCredential | null>;
}
