import { randomUUID } from 'node:crypto';
import { FirebaseAuthError } from 'firebase-admin/auth';
import { auth } from '../admin';

const unlessMissing = (error: unknown) => {
  if (
    error instanceof FirebaseAuthError &&
    error.code === 'auth/user-not-found'
  )
    return undefined;
  throw error;
};

/** A sign-in token for the proven owner of an address, who gets an Auth user if they have none. */
export async function tokenFor(email: string): Promise<string> {
  const holder = await auth.getUserByEmail(email).catch(unlessMissing);
  if (holder?.emailVerified) return auth.createCustomToken(holder.uid);

  // Auth's public API lets anyone claim an address without proof. Such a
  // claim gives way, or the owner would be signed in to a stranger's account.
  if (holder)
    await auth.updateUser(holder.uid, {
      email: `${holder.uid}@unproven.invalid`,
    });
  const { uid } = await auth.createUser({
    uid: randomUUID(),
    email,
    emailVerified: true,
  });
  return auth.createCustomToken(uid);
}

/** Undefined for a deleted user, even one whom an old token has brought back. */
export async function provenAddressOf(
  userId: string,
): Promise<string | undefined> {
  const user = await auth.getUser(userId).catch(unlessMissing);
  return user?.emailVerified ? user.email : undefined;
}

export const deleteIdentity = (userId: string) =>
  auth.deleteUser(userId).catch(unlessMissing);
