import {
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import * as z from '@/domain/zod';
import type { CallName } from '@/domain/api';
import {
  Refusal,
  REFUSAL_MESSAGES,
  type RefusalReason,
} from '@/domain/refusals';
import { auth, functions } from '@/src/lib/firebase';

// A network failure also arrives as an error, so only the reason marks a refusal.
const refused = z.object({
  details: z.object({
    reason: z.enum(Object.keys(REFUSAL_MESSAGES) as RefusalReason[]),
    message: z.string(),
  }),
});

const tokenRejected = z.object({
  code: z.literal('functions/unauthenticated'),
});

export async function invoke(name: CallName, input: unknown): Promise<unknown> {
  const attempt = () => httpsCallable(functions, name)(input);
  try {
    const { data } = await attempt().catch(async (error: unknown) => {
      if (!auth.currentUser || !tokenRejected.safeParse(error).success)
        throw error;
      // The SDK judges a token's age by the device clock, which may be wrong.
      await auth.currentUser.getIdToken(true);
      return attempt();
    });
    return data;
  } catch (error) {
    const details = refused.safeParse(error).data?.details;
    throw details ? new Refusal(details.reason, details.message) : error;
  }
}

export const watchUserId = (handler: (userId: string | undefined) => void) =>
  onAuthStateChanged(auth, (user) => handler(user?.uid));

export const signInWith = (token: string) => signInWithCustomToken(auth, token);

export const forgetSignIn = () => signOut(auth);
