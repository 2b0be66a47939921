import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Output } from '@/domain/api';
import { call } from '@/src/services/api';
import { byName } from './use-connections';
import { unlessOffline } from './use-device';

/** Everything that shows an opened letter is filed under this key. */
export const trailKey = ['trail'];
export const trailPagesKey = [...trailKey, 'pages'];

export type TrailPages = InfiniteData<Output<'getTrail'>>;

export const trailQuery = (friendId?: string) =>
  infiniteQueryOptions({
    queryKey: [...trailPagesKey, friendId ?? 'everyone'],
    queryFn: ({ pageParam }) =>
      call('getTrail', { friendId, cursor: pageParam ?? undefined }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.cursor,
  });

export const lettersIn = ({ pages }: TrailPages) =>
  pages.flatMap((page) => page.letters);

export function useTrail(friendId?: string) {
  const {
    data,
    error,
    isPaused,
    isRefetching,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({
    ...trailQuery(friendId),
    select: lettersIn,
  });

  async function loadMore() {
    // A refresh that is under way must finish first, or it would be dropped.
    if (isRefetching) await refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  return {
    data,
    error,
    isPaused,
    hasNextPage,
    refetch,
    loadMore: () => void (hasNextPage && loadMore()),
  };
}

/** Fetches the first page alone, so the cost is the same however far someone had scrolled. */
export function refreshTrail(queryClient: QueryClient) {
  queryClient.removeQueries({
    queryKey: trailKey,
    predicate: (query) => query.getObserversCount() === 0,
  });
  queryClient.setQueriesData<TrailPages>(
    { queryKey: trailPagesKey },
    (trail) =>
      trail && {
        pages: trail.pages.slice(0, 1),
        pageParams: trail.pageParams.slice(0, 1),
      },
  );
  return queryClient.invalidateQueries({ queryKey: trailKey });
}

/** Offline it does nothing, so that the cached pages stay readable. */
export function useRefreshTrail() {
  const queryClient = useQueryClient();
  return useMemo(
    () => unlessOffline(() => refreshTrail(queryClient)),
    [queryClient],
  );
}

/** Everyone with a letter in the trail, ex-friends included. */
export const useCorrespondents = () =>
  useQuery({
    queryKey: [...trailKey, 'people'],
    queryFn: async () =>
      (await call('listCorrespondents', {})).people.sort(byName),
  });
