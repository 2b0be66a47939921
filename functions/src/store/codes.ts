import { createHash } from 'node:crypto';
import {
  issueCode,
  NO_CODES_YET,
  tryCode,
  type CodeState,
} from '@/domain/sign-in';
import { codes, transact } from './collections';

export const codeRef = (email: string) =>
  codes.doc(createHash('sha256').update(email).digest('hex'));

const update = <Outcome extends { state: CodeState }>(
  email: string,
  change: (state: CodeState, now: number) => Outcome,
) =>
  transact(async (transaction) => {
    const stored = (await transaction.get(codeRef(email))).data();
    const now = Date.now();
    const outcome = change(stored ?? NO_CODES_YET, now);
    transaction.set(codeRef(email), { ...outcome.state, updatedAt: now });
    return outcome;
  });

/** Stores a new code, and returns how to take it back should it never be mailed. */
export async function storeCode(email: string, digest: string) {
  const { before } = await update(email, (state, now) => ({
    before: state,
    state: issueCode(state, digest, now),
  }));
  return () =>
    update(email, (state) => ({
      state:
        state.pending?.digest === digest
          ? { ...state, pending: before.pending, issued: before.issued }
          : state,
    }));
}

export async function redeemCode(
  email: string,
  digest: string,
): Promise<boolean> {
  const { accepted } = await update(email, (state, now) =>
    tryCode(state, digest, now),
  );
  return accepted;
}
