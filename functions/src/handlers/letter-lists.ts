import { hasArrived } from '@/domain/travel';
import { signedInCall } from '../callable';
import { deliver } from '../store/arrivals';
import { toEnvelope, toLetter } from '../store/envelopes';
import { readCaller } from '../store/members';
import {
  readCorrespondents,
  readMailboxPage,
  readTrailPage,
} from '../store/pages';

export const getMailbox = signedInCall(
  'getMailbox',
  async ({ cursor }, callerId) => {
    const now = Date.now();
    const [{ page, next }] = await Promise.all([
      readMailboxPage(callerId, cursor),
      readCaller(callerId),
    ]);
    await deliver(page, now);

    const envelopes = page.map((letter) =>
      toEnvelope(letter.id, letter.data()),
    );
    return {
      now,
      incoming: envelopes.filter(({ to }) => to.userId === callerId),
      outgoing: envelopes.filter(
        (letter) => letter.from.userId === callerId && !hasArrived(letter, now),
      ),
      ...next,
    };
  },
);

export const getTrail = signedInCall(
  'getTrail',
  async ({ friendId, cursor }, callerId) => {
    const [{ page, next }] = await Promise.all([
      readTrailPage(callerId, friendId, cursor),
      readCaller(callerId),
    ]);
    return {
      letters: page.map((letter) =>
        toLetter(letter.id, letter.data(), callerId),
      ),
      ...next,
    };
  },
);

export const listCorrespondents = signedInCall(
  'listCorrespondents',
  async (_nothing, callerId) => {
    const [people] = await Promise.all([
      readCorrespondents(callerId),
      readCaller(callerId),
    ]);
    return { people };
  },
);
