import { useMutation, useQueryClient } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { City, Person } from '@/domain/models';
import { isRefusal } from '@/domain/refusals';
import { formatMoment } from '@/src/lib/format';
import { call } from '@/src/services/api';
import { serverNow } from '@/src/services/clock';
import type { Draft } from '@/src/services/drafts';
import { showBanner } from './use-banner';
import { mailboxQuery } from './use-mailbox';
import { useMember } from './use-member';

export type { Draft };

/** Everyone to whom a draft is waiting. */
export function useDraftRecipients() {
  const { drafts } = useMember();
  return useStore(
    drafts.store,
    useShallow(({ byFriend }) =>
      Object.values(byFriend).map((draft) => draft.to),
    ),
  );
}

export function useDraft(to: Person) {
  const { drafts } = useMember();
  return {
    draft: useStore(drafts.store, ({ byFriend }) => byFriend[to.userId]),
    isUnsaved: useStore(drafts.store, ({ unsaved }) =>
      unsaved.includes(to.userId),
    ),
    write: (body: string) => void drafts.write(to, body),
  };
}

export function useSendLetter() {
  const { drafts } = useMember();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ letterId, to, body, origin }: Draft & { origin: City }) =>
      call('sendLetter', { letterId, recipientId: to.userId, body, origin }),

    onSuccess({ letter }, { to, body }) {
      void drafts.retire(to.userId, body);
      void queryClient.invalidateQueries(mailboxQuery, {
        cancelRefetch: false,
      });
      void notificationAsync(NotificationFeedbackType.Success);
      showBanner({
        kind: 'sent',
        letterId: letter.id,
        title: `Sealed and sent to ${letter.to.displayName}`,
        detail: `Arrives ${formatMoment(letter.arrivesAt, serverNow(), 'mid-sentence')}`,
      });
    },

    onError(error, { to }) {
      if (isRefusal(error, 'already-sent')) void drafts.retire(to.userId);
    },
  });
}
