import { createHash } from 'node:crypto';
import { Refusal } from '@/domain/refusals';
import { isBlank } from '@/domain/text';
import { utcDayOf } from '@/domain/time';
import { signedInCall } from '../callable';
import { reports, transact } from '../store/collections';
import { readPair } from '../store/pairs';

export const reportUser = signedInCall(
  'reportUser',
  ({ userId, reason, note = '' }, callerId) =>
    transact(async (transaction) => {
      const pair = await readPair(transaction, callerId, userId);
      if (!pair.connection) throw new Refusal('no-such-connection');

      const report = {
        reporterId: callerId,
        reportedId: userId,
        reason,
        note: isBlank(note) ? null : note,
      };
      // The id comes from the content, so a retry after a lost reply files one report.
      const content = JSON.stringify([report, utcDayOf(pair.now)]);
      const ref = reports.doc(
        createHash('sha256').update(content).digest('hex'),
      );
      if ((await transaction.get(ref)).exists) return {};

      if (!pair.spend('reports')) {
        throw new Refusal(
          'too-many-tries',
          'That is all the reports for today. You can still block',
        );
      }
      transaction.create(ref, {
        ...report,
        createdAt: pair.now,
        status: 'open',
      });
      return {};
    }),
);
