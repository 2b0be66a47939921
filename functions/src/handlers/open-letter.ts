import { Refusal } from '@/domain/refusals';
import { hasArrived } from '@/domain/travel';
import { signedInCall } from '../callable';
import { deliver } from '../store/arrivals';
import { letters } from '../store/collections';
import { toLetter } from '../store/envelopes';
import { breakSeal } from '../store/letters';
import { readCaller } from '../store/members';

export const openLetter = signedInCall(
  'openLetter',
  async ({ letterId }, callerId) => {
    const [snapshot] = await Promise.all([
      letters.doc(letterId).get(),
      readCaller(callerId),
    ]);
    const record = snapshot.data();
    if (record?.trails.includes(callerId))
      return { letter: toLetter(letterId, record, callerId) };
    if (record?.recipientId !== callerId || record.recipientHidden)
      throw new Refusal('no-such-letter');

    const now = Date.now();
    if (!hasArrived(record, now)) throw new Refusal('sealed');
    await deliver([snapshot], now);

    const opened = await breakSeal(letterId);
    if (!opened) throw new Refusal('no-such-letter');
    return { letter: toLetter(letterId, opened, callerId) };
  },
);
