import {
  FieldPath,
  Timestamp,
  type OrderByDirection,
  type Query,
} from 'firebase-admin/firestore';
import { pairId } from '@/domain/connection';
import { correspondences, letters } from './collections';
import type { LetterRecord } from './records';

const MAILBOX_PAGE = 100;
const TRAIL_PAGE = 20;

async function readPage(
  shelf: Query<LetterRecord>,
  direction: OrderByDirection,
  size: number,
  cursor?: string,
) {
  let query = shelf
    .orderBy('arrivesAt', direction)
    .orderBy(FieldPath.documentId(), direction);
  if (cursor) {
    const [arrivesAt, letterId] = cursor.split('_');
    query = query.startAfter(Timestamp.fromMillis(Number(arrivesAt)), letterId);
  }
  // One letter more than fits tells whether another page follows.
  const { docs } = await query.limit(size + 1).get();
  const last = docs.length > size ? docs[size - 1] : undefined;
  return {
    page: docs.slice(0, size),
    next: last && { cursor: `${last.data().arrivesAt}_${last.id}` },
  };
}

export const readMailboxPage = (userId: string, cursor?: string) =>
  readPage(
    letters.where('mailboxes', 'array-contains', userId),
    'asc',
    MAILBOX_PAGE,
    cursor,
  );

export function readTrailPage(
  userId: string,
  friendId?: string,
  cursor?: string,
) {
  const trail = friendId ? pairId(userId, friendId) : userId;
  return readPage(
    letters.where('trails', 'array-contains', trail),
    'desc',
    TRAIL_PAGE,
    cursor,
  );
}

export async function readCorrespondents(userId: string) {
  const { docs } = await correspondences
    .where('members', 'array-contains', userId)
    .get();
  return docs.flatMap((pair) =>
    pair.data().people.filter((person) => person.userId !== userId),
  );
}
