import { type Auth, FirebaseAuthError } from 'firebase-admin/auth';

/** Returns null if `request` fails because its user does not exist. */
async function catchUserNotFound<Result>(request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.hasCode('user-not-found')) return null;
    throw error;
  }
}

export async function hasAuthUser(auth: Auth, userId: string): Promise<boolean> {
  return (await catchUserNotFound(auth.getUser(userId))) !== null;
}

/** A missing user is a success. */
export async function deleteAuthUser(auth: Auth, userId: string): Promise<void> {
  await catchUserNotFound(auth.deleteUser(userId));
}

/** Returns the id of the account that owns the proven address `email`, creating it if needed. */
export async function resolveUserId(auth: Auth, email: string): Promise<string> {
  const user = await catchUserNotFound(auth.getUserByEmail(email));
  if (!user) return (await auth.createUser({ email, emailVerified: true })).uid;

  if (!user.emailVerified) {
    // Whoever registered the address without proving it must lose access to the account.
    const providersToUnlink = user.providerData.map(({ providerId }) => providerId);
    await auth.updateUser(user.uid, { providersToUnlink });
    await auth.revokeRefreshTokens(user.uid);
    // Unlinking a password also clears the address.
    await auth.updateUser(user.uid, { email, emailVerified: true });
  }
  return user.uid;
}
