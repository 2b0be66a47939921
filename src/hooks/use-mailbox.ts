import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { hasArrived } from '@/domain/travel';
import { fetchMailbox, type Mailbox } from '@/src/services/api';
import { serverNow } from '@/src/services/clock';
import { useLastSeen } from './use-last-seen';

export const mailboxQuery = queryOptions({
  queryKey: ['mailbox'],
  queryFn: () => fetchMailbox(),
});

export const useMailbox = () => useQuery(mailboxQuery);

const find = (mailbox: Mailbox | undefined, letterId: string) =>
  mailbox &&
  [...mailbox.incoming, ...mailbox.outgoing].find(({ id }) => id === letterId);

/** One letter under way. Its envelope outlives the listing, because a sent letter leaves the mailbox as it arrives. */
export function useEnvelope(letterId: string) {
  const query = useQuery({
    ...mailboxQuery,
    refetchOnMount: ({ state }) =>
      find(state.data, letterId) ? true : 'always',
  });

  const listed = find(query.data, letterId);
  const isUnlisted = !listed && query.isSuccess && query.fetchStatus === 'idle';
  return { query, envelope: useLastSeen(listed), isUnlisted };
}

/** Tells whether a letter is known to be still on the road. */
export function useIsTravelling() {
  const queryClient = useQueryClient();
  return useCallback(
    (letterId: string) => {
      const envelope = find(
        queryClient.getQueryData(mailboxQuery.queryKey),
        letterId,
      );
      return envelope !== undefined && !hasArrived(envelope, serverNow());
    },
    [queryClient],
  );
}
