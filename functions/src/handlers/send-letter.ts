import { standingOf } from '@/domain/connection';
import type { Envelope } from '@/domain/models';
import { sentTitle } from '@/domain/notices';
import { Refusal } from '@/domain/refusals';
import { planTrip } from '@/domain/travel';
import { signedInCall } from '../callable';
import { announce } from '../gateways/push';
import { letters, transact } from '../store/collections';
import { toEnvelope } from '../store/envelopes';
import { postLetter } from '../store/letters';
import { readPair } from '../store/pairs';

export const sendLetter = signedInCall('sendLetter', (draft, callerId) =>
  transact(async (transaction) => {
    const { letterId, recipientId, body } = draft;
    const pair = await readPair(transaction, callerId, recipientId);
    const earlier = (await transaction.get(letters.doc(letterId))).data();

    if (earlier) {
      if (earlier.senderId !== callerId)
        throw new Refusal('invalid-input', 'letterId: Not a letter id');
      if (earlier.recipientId !== recipientId || earlier.body !== body)
        throw new Refusal('already-sent');
      return { letter: toEnvelope(letterId, earlier) };
    }

    const { caller, other: recipient, now } = pair;
    if (!recipient || standingOf(pair.connection, callerId) !== 'friend')
      throw new Refusal('not-connected');
    if (!pair.spend('letters')) throw new Refusal('daily-limit');

    const origin = draft.origin ?? caller.city;
    const { distanceKm, duration } = planTrip(origin, recipient.city);
    const letter: Envelope = {
      id: letterId,
      from: caller.person,
      to: recipient.person,
      origin,
      destination: recipient.city,
      distanceKm,
      sentAt: now,
      arrivesAt: now + duration,
    };
    postLetter(transaction, letter, body);
    announce(transaction, recipient, sentTitle(caller.person.displayName), {
      kind: 'sent',
      letterId,
    });
    return { letter };
  }),
);
