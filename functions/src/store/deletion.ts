import { Timestamp } from 'firebase-admin/firestore';
import type { Topic } from '@/domain/api';
import { handleDocumentId } from '@/domain/handles';
import { DAY } from '@/domain/time';
import { deleteIdentity, provenAddressOf } from '../gateways/identity';
import { logFailure } from '../log';
import { markChanged } from './changes';
import { codeRef } from './codes';
import {
  changes,
  connections,
  correspondences,
  counters,
  handles,
  letters,
  noticesOf,
  reports,
  transact,
  users,
  type Commit,
} from './collections';
import { deleteEach, drain } from './drain';
import { requireCaller } from './members';
import { withdrawNotices } from './notices';

const HANDLE_HOLD = 30 * DAY;

/** Shuts the account out and hides it. Its data can then go at any pace. */
export const markDeleted = (userId: string) =>
  transact(async (transaction) => {
    const user = (await transaction.get(users.doc(userId))).data();
    if (user?.deletedAt !== undefined) return;
    await requireCaller(userId, user);
    transaction.update(users.doc(userId), { deletedAt: Timestamp.now() });
  });

async function eraseShared(userId: string) {
  const tellOthers = (
    commit: Commit,
    userIds: string[],
    ...topics: Topic[]
  ) => {
    for (const id of new Set(userIds))
      if (id !== userId) markChanged(commit, id, ...topics);
  };

  await drain(
    connections.where('members', 'array-contains', userId),
    (transaction, batch) => {
      deleteEach(transaction, batch);
      tellOthers(
        transaction,
        batch.flatMap((pair) => pair.data().listedFor),
        'connections',
      );
    },
  );
  for (const role of ['senderId', 'recipientId']) {
    await drain(letters.where(role, '==', userId), (transaction, batch) => {
      deleteEach(transaction, batch);
      const readers: string[] = [];
      for (const letter of batch) {
        const { status, senderId, recipientId, mailboxes } = letter.data();
        if (recipientId !== userId)
          withdrawNotices(transaction, recipientId, letter.id);
        readers.push(
          ...(status === 'opened' ? [senderId, recipientId] : mailboxes),
        );
      }
      tellOthers(transaction, readers, 'mailbox', 'trail');
    });
  }
  // After the letters, because opening one writes a correspondence.
  await drain(
    correspondences.where('members', 'array-contains', userId),
    (transaction, batch) => {
      deleteEach(transaction, batch);
      tellOthers(
        transaction,
        batch.flatMap((pair) => pair.data().members),
        'trail',
      );
    },
  );
}

async function eraseReports(userId: string) {
  await drain(reports.where('reporterId', '==', userId));
  // Reports about the user stay, with the id only: a note could name them.
  await drain(
    reports.where('reportedId', '==', userId).where('note', '>=', ''),
    (transaction, batch) => {
      for (const { ref } of batch) transaction.update(ref, { note: null });
    },
  );
}

/** Safe to repeat from any point: the marked profile goes last. */
export async function eraseAccount(userId: string) {
  await eraseShared(userId);
  await eraseReports(userId);
  await drain(noticesOf(userId));

  const email = await provenAddressOf(userId);
  if (email) await codeRef(email).delete();
  await deleteIdentity(userId);

  await transact(async (transaction) => {
    const user = (await transaction.get(users.doc(userId))).data();
    if (!user) return;
    transaction.set(handles.doc(handleDocumentId(user.handle)), {
      heldUntil: Date.now() + HANDLE_HOLD,
    });
    transaction
      .delete(counters.doc(userId))
      .delete(changes.doc(userId))
      .delete(users.doc(userId));
  });
}

export async function finishDeletions(now: number) {
  const marked = await users
    .where('deletedAt', '<=', Timestamp.fromMillis(now))
    .select()
    .limit(100)
    .get();
  for (const { id } of marked.docs) {
    await eraseAccount(id).catch((error: unknown) =>
      logFailure(`Account ${id} could not be erased`, error),
    );
  }
}
