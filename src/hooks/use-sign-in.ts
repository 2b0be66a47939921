import { useStore } from 'zustand';
import type { Input } from '@/domain/api';
import { CODE_LIFETIME } from '@/domain/sign-in';
import { call } from '@/src/services/api';
import { askServer } from '@/src/services/firebase';
import { noteProgress, signUpStore } from '@/src/services/sign-up';

/** A code works once, so its token is kept for a retry if the sign-in itself fails. */
let redeemed: (Input<'verifyCode'> & { token: string }) | undefined;

const expectCode = (email: string) =>
  noteProgress({ mailed: { email, at: Date.now() } });

async function requestCode(email: string) {
  await call('requestCode', { email });
  expectCode(email);
}

async function signIn({ email, code }: Input<'verifyCode'>) {
  if (redeemed?.email !== email || redeemed.code !== code) {
    redeemed = { email, code, ...(await call('verifyCode', { email, code })) };
  }
  const { token } = redeemed;
  await askServer((server) => server.signInWith(token));
  redeemed = undefined;
}

export function isAwaitingCode() {
  const { mailed } = signUpStore.getState();
  return mailed !== undefined && Date.now() - mailed.at < CODE_LIFETIME;
}

export function useSignIn() {
  const email = useStore(signUpStore, ({ mailed }) => mailed?.email ?? '');
  return { email, requestCode, expectCode, signIn };
}
