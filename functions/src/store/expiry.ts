import { Timestamp } from 'firebase-admin/firestore';
import { NOTICE_LIFETIME } from '@/domain/notices';
import { DAY } from '@/domain/time';
import { allNotices, codes, handles } from './collections';
import { drain } from './drain';

export async function pruneExpired(now: number) {
  const ago = (age: number) => Timestamp.fromMillis(now - age);
  await drain(allNotices.where('createdAt', '<=', ago(NOTICE_LIFETIME)));
  await drain(codes.where('updatedAt', '<=', ago(DAY)));
  await drain(handles.where('heldUntil', '<=', ago(0)));
}
