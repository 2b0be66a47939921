import { randomUUID } from 'node:crypto';
import type { Topic } from '@/domain/api';
import { changes, type Commit } from './collections';

/** Tells a user's open apps what to fetch again. The marks are random, so they say nothing else. */
export function markChanged(
  commit: Commit,
  userId: string,
  ...topics: Topic[]
) {
  const marks = Object.fromEntries(
    topics.map((topic) => [topic, randomUUID()]),
  );
  commit.set(changes.doc(userId), marks, { merge: true });
}
