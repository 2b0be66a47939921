import {
  hashKey,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { TOPICS } from '@/domain/api';
import { cache } from '@/src/services/cache';
import { platform } from '@/src/services/device/platform';
import { createDrafts } from '@/src/services/drafts';
import { marksKey, topicKeys } from './use-changes';
import { useLoaded } from './use-launch';

const KEPT = [
  ...TOPICS.map((topic) => ({ queryKey: topicKeys[topic], row: cache[topic] })),
  { queryKey: marksKey, row: cache.marks },
];

async function restore(queryClient: QueryClient, userId: string) {
  const drafts = createDrafts(userId);
  queryClient.setQueryDefaults(marksKey, { gcTime: Infinity });
  await Promise.all([
    drafts.reload(),
    ...KEPT.map(async ({ queryKey, row }) =>
      queryClient.setQueryData(queryKey, await row.read(userId), {
        updatedAt: 1,
      }),
    ),
  ]);
  // Alerts act only on a mailbox that the server has confirmed.
  await queryClient.invalidateQueries({ queryKey: topicKeys.mailbox });
  return drafts;
}

/** Brings a user's cache and drafts off the device and keeps them saved. Returns the drafts once ready. */
export function useStoredData(userId: string) {
  const queryClient = useQueryClient();
  const drafts = useLoaded(
    useCallback(() => restore(queryClient, userId), [queryClient, userId]),
  );

  useEffect(
    () => drafts && platform.watchStorage?.(() => void drafts.reload()),
    [drafts],
  );

  useEffect(() => {
    if (!drafts) return;
    return queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success') return;
      const kept = KEPT.find(
        ({ queryKey }) => hashKey(queryKey) === event.query.queryHash,
      );
      void kept?.row.write(userId, event.action.data);
    });
  }, [drafts, queryClient, userId]);

  return drafts;
}
