import { foldForSearch, tidyIdentifier } from './text';

const MAX_LENGTH = 20;
const INVITE_LINK =
  /^(?:[^]*:\/\/(?:\S*\/)?|[^\s/]+\.[^\s/]+\/)add\/(\w+)\/?(?:[?#\s]|\.?$)/;

export const HANDLE_RULES = [
  {
    label: 'Letters a–z, digits and _ only',
    complaint: 'A handle has only letters a–z, digits and underscores',
    holds: (handle: string) => /^[a-z0-9_]*$/.test(handle),
  },
  {
    label: '3–20 characters',
    complaint: 'A handle has 3–20 characters',
    holds: (handle: string) =>
      handle.length >= 3 && handle.length <= MAX_LENGTH,
  },
];

export type Availability =
  'unasked' | 'checking' | 'unreachable' | 'free' | 'taken';

export const invitePath = (handle: string) => `add/${handle}`;

export const handleInInvite = (text: string) =>
  INVITE_LINK.exec(tidyIdentifier(text))?.[1];

export const tidyHandle = (typed: string) =>
  handleInInvite(typed) ?? tidyIdentifier(typed).replace(/^@\s*/, '');

/** Firestore reserves ids such as `__a__`, which are valid handles. */
export const handleDocumentId = (handle: string) =>
  handle.startsWith('__') ? `@${handle}` : handle;

/** `heldUntil` is null while someone uses the handle, and set once they delete their account. */
export const isHandleFree = (
  claim: { heldUntil: number | null } | undefined,
  now: number,
) => !claim || (claim.heldUntil !== null && claim.heldUntil <= now);

/** Valid handles close to one that is taken, best first. */
export function similarHandles(taken: string, displayName: string): string[] {
  const fromName = foldForSearch(displayName).trim().replace(/\s+/g, '_');
  const withEndings = [
    '_post',
    '_writes',
    '_ink',
    '_mail',
    '_2',
    '_3',
    '_40',
  ].map((ending) => taken.slice(0, MAX_LENGTH - ending.length) + ending);
  return [...new Set([fromName, ...withEndings])].filter(
    (handle) =>
      handle !== taken && HANDLE_RULES.every((rule) => rule.holds(handle)),
  );
}
