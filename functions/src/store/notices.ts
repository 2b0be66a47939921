import { NOTICE_KINDS, noticeId } from '@/domain/notices';
import { noticesOf, type Commit } from './collections';

export function withdrawNotices(
  commit: Commit,
  recipientId: string,
  letterId: string,
) {
  for (const kind of NOTICE_KINDS)
    commit.delete(noticesOf(recipientId).doc(noticeId({ letterId, kind })));
}
