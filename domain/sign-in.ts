import { spend, type Tally } from './quota';
import { Refusal } from './refusals';
import { MINUTE, SECOND } from './time';

export const CODE_LIFETIME = 10 * MINUTE;
const RESEND_PAUSE = 30 * SECOND;
const LOCK_DURATION = 10 * MINUTE;
const MAX_FAILURES = 5;

/** Where one address stands in signing in. */
export interface CodeState {
  pending: { digest: string; expiresAt: number } | null;
  issued: Tally | null;
  failures: number;
  lockedUntil: number | null;
}

export const NO_CODES_YET: CodeState = {
  pending: null,
  issued: null,
  failures: 0,
  lockedUntil: null,
};

function refuseIfLocked({ lockedUntil }: CodeState, now: number) {
  if (lockedUntil !== null && now < lockedUntil) throw new Refusal('locked');
}

/** Failures carry over, or asking again would buy five more guesses. */
export function issueCode(
  state: CodeState,
  digest: string,
  now: number,
): CodeState {
  refuseIfLocked(state, now);
  if (state.issued && now - state.issued.lastAt < RESEND_PAUSE) {
    throw new Refusal(
      'too-many-tries',
      'A code was just sent. Wait 30 seconds before asking for another',
    );
  }
  const issued = spend('codes', state.issued, now);
  if (!issued) {
    throw new Refusal(
      'too-many-tries',
      'This address has had all its codes for today. Try again tomorrow',
    );
  }
  return {
    ...state,
    issued,
    pending: { digest, expiresAt: now + CODE_LIFETIME },
  };
}

export function tryCode(
  state: CodeState,
  digest: string,
  now: number,
): { accepted: boolean; state: CodeState } {
  refuseIfLocked(state, now);
  if (state.pending?.digest === digest && now < state.pending.expiresAt) {
    return { accepted: true, state: { ...state, pending: null, failures: 0 } };
  }
  const failures = state.failures + 1;
  return {
    accepted: false,
    state:
      failures < MAX_FAILURES
        ? { ...state, failures }
        : {
            ...state,
            pending: null,
            failures: 0,
            lockedUntil: now + LOCK_DURATION,
          },
  };
}
