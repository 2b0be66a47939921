import { useFocusEffect } from '@react-navigation/native';
import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Input } from '@/domain/api';
import type { ConnectionAction } from '@/domain/connection';
import type { Contact, Person } from '@/domain/models';
import { MINUTE } from '@/domain/time';
import { call } from '@/src/services/api';

const alphabet = new Intl.Collator();
const byHandle = (a: Contact, b: Contact) =>
  alphabet.compare(a.handle, b.handle);

export const byName = (a: Person, b: Person) =>
  alphabet.compare(a.displayName, b.displayName) || byHandle(a, b);

export const connectionsQuery = queryOptions({
  queryKey: ['connections'],
  async queryFn() {
    const { friends, incoming, sent, blocked } = await call(
      'listConnections',
      {},
    );
    return {
      friends: friends.sort(byName),
      incoming: incoming.sort(byName),
      sent: sent.sort(byHandle),
      blocked: blocked.sort(byHandle),
    };
  },
});

export const useConnections = () => useQuery(connectionsQuery);

/** A friend's new name or city sets no mark, so screens that show them ask again when opened. */
export function useFreshConnections() {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(
      () =>
        void queryClient.prefetchQuery({
          ...connectionsQuery,
          staleTime: MINUTE,
        }),
      [queryClient],
    ),
  );
  return useConnections();
}

/** Fetches the lists after a refusal too: it usually means that they were out of date. */
function useConnectionChange<Change, Result>(
  mutationFn: (change: Change) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  const refresh = () =>
    void queryClient.invalidateQueries(connectionsQuery, {
      cancelRefetch: false,
    });
  return useMutation({ mutationFn, onSettled: refresh });
}

export const useRequestConnection = () =>
  useConnectionChange((request: Input<'requestConnection'>) =>
    call('requestConnection', request),
  );

export const useConnectionAction = () =>
  useConnectionChange(
    ({
      userId,
      action,
    }: {
      userId: string;
      action: Exclude<ConnectionAction, 'request'>;
    }) => {
      if (action === 'block') return call('blockUser', { userId });
      if (action === 'unblock') return call('unblockUser', { userId });
      return call('respondConnection', { userId, action });
    },
  );

export const useReport = () =>
  useConnectionChange(
    async ({
      alsoBlock,
      ...report
    }: Input<'reportUser'> & { alsoBlock: boolean }) => {
      await call('reportUser', report);
      if (alsoBlock) await call('blockUser', { userId: report.userId });
    },
  );
