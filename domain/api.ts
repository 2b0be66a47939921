import * as z from './zod';
import {
  body,
  code,
  displayName,
  email,
  handle,
  letterId,
  note,
  userId,
} from './fields';
import { city, contact, envelope, friend, letter, person } from './models';
import type { RefusalReason } from './refusals';

const nothing = z.object({});

/** The arrival time and id of the last letter on a page. */
const cursor = z.optional(
  z.string().check(z.regex(/^\d{1,14}_[0-9a-f-]{36}$/, 'Not a cursor')),
);

interface Contract {
  input: z.ZodMiniType;
  output: z.ZodMiniType;
  /** Besides `invalid-input`, `signed-out` and `no-profile`. */
  refusals: RefusalReason[];
}

/** Every callable function. Forms, the client and the handlers all use these schemas. */
export const api = {
  requestCode: {
    input: z.object({ email }),
    output: nothing,
    refusals: ['locked', 'too-many-tries', 'mail-failed'],
  },
  verifyCode: {
    input: z.object({ email, code }),
    output: z.object({ token: z.string() }),
    refusals: ['code-not-valid', 'locked'],
  },
  serverTime: {
    input: nothing,
    output: z.object({ now: z.number() }),
    refusals: [],
  },
  createProfile: {
    input: z.object({ handle, displayName, city }),
    output: nothing,
    refusals: ['handle-taken'],
  },
  listConnections: {
    input: nothing,
    output: z.object({
      friends: z.array(friend),
      incoming: z.array(person),
      sent: z.array(contact),
      blocked: z.array(contact),
    }),
    refusals: [],
  },
  requestConnection: {
    input: z.object({ handle }),
    output: z.object({ status: z.enum(['pending', 'accepted']) }),
    refusals: [
      'no-such-user',
      'own-handle',
      'already-friends',
      'you-blocked',
      'too-many-tries',
    ],
  },
  respondConnection: {
    input: z.object({
      userId,
      action: z.enum(['accept', 'decline', 'cancel', 'remove']),
    }),
    output: nothing,
    refusals: ['no-such-connection'],
  },
  blockUser: {
    input: z.object({ userId }),
    output: nothing,
    refusals: ['no-such-connection'],
  },
  unblockUser: {
    input: z.object({ userId }),
    output: nothing,
    refusals: ['no-such-connection'],
  },
  reportUser: {
    input: z.object({
      userId,
      reason: z.enum(['spam', 'harassment', 'other'], 'Choose a reason'),
      note: z.optional(note),
    }),
    output: nothing,
    refusals: ['no-such-connection', 'too-many-tries'],
  },
  sendLetter: {
    input: z.object({
      letterId,
      recipientId: userId,
      body,
      origin: z.optional(city),
    }),
    output: z.object({ letter: envelope }),
    refusals: ['not-connected', 'daily-limit', 'already-sent'],
  },
  getMailbox: {
    input: z.object({ cursor }),
    output: z.object({
      now: z.number(),
      incoming: z.array(envelope),
      outgoing: z.array(envelope),
      cursor,
    }),
    refusals: [],
  },
  openLetter: {
    input: z.object({ letterId }),
    output: z.object({ letter }),
    refusals: ['sealed', 'no-such-letter'],
  },
  getTrail: {
    input: z.object({ friendId: z.optional(userId), cursor }),
    output: z.object({ letters: z.array(letter), cursor }),
    refusals: [],
  },
  listCorrespondents: {
    input: nothing,
    output: z.object({ people: z.array(person) }),
    refusals: [],
  },
  deleteAccount: {
    input: z.object({
      confirm: z
        .string()
        .check(
          z.trim(),
          z.regex(/^DELETE$/, 'Type DELETE in capitals to confirm'),
        ),
    }),
    output: nothing,
    refusals: [],
  },
} satisfies Record<string, Contract>;

export type CallName = keyof typeof api;
export type Input<Name extends CallName> = z.infer<(typeof api)[Name]['input']>;
export type Output<Name extends CallName> = z.infer<
  (typeof api)[Name]['output']
>;

/** What a mark in `changes/{uid}` can tell the app to fetch again. */
export const TOPICS = ['mailbox', 'trail', 'connections'] as const;
export type Topic = (typeof TOPICS)[number];

export const changeMarks = z.partialRecord(z.enum(TOPICS), z.string());
export type ChangeMarks = z.infer<typeof changeMarks>;
