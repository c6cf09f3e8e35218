import { type Auth, FirebaseAuthError, type UserRecord } from 'firebase-admin/auth';

async function findUser(lookup: Promise<UserRecord>): Promise<UserRecord | null> {
  try {
    return await lookup;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.hasCode('user-not-found')) return null;
    throw error;
  }
}

export async function hasAuthUser(auth: Auth, userId: string): Promise<boolean> {
  return (await findUser(auth.getUser(userId))) !== null;
}

/** Returns the id of the account that owns the proven address `email`, creating it if needed. */
export async function resolveUserId(auth: Auth, email: string): Promise<string> {
  const user = await findUser(auth.getUserByEmail(email));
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
