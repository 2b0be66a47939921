import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { hasArrived } from '@/domain/travel';
import { isRefusal } from '@/domain/refusals';
import { call } from '@/src/services/api';
import { serverNow } from '@/src/services/clock';
import { mailboxQuery } from './use-mailbox';
import {
  lettersIn,
  trailKey,
  trailPagesKey,
  type TrailPages,
} from './use-trail';

/** Opens a letter, or takes it from the trail when it is already on the device. */
export function useLetter(letterId: string) {
  const queryClient = useQueryClient();
  const [unopened] = useState(() =>
    queryClient
      .getQueryData(mailboxQuery.queryKey)
      ?.incoming.find(({ id }) => id === letterId),
  );

  const query = useQuery({
    queryKey: [...trailKey, 'letter', letterId],
    async queryFn() {
      const { letter } = await call('openLetter', { letterId });
      return letter;
    },
    initialData: () =>
      queryClient
        .getQueriesData<TrailPages>({ queryKey: trailPagesKey })
        .flatMap(([, trail]) => (trail ? lettersIn(trail) : []))
        .find(({ id }) => id === letterId),
    gcTime: 0,
  });

  const looksSealed =
    query.isPaused &&
    unopened !== undefined &&
    !hasArrived(unopened, serverNow());
  return {
    query,
    isFirstOpening: unopened !== undefined,
    isSealed: looksSealed || isRefusal(query.error, 'sealed'),
    isGone:
      isRefusal(query.error, 'no-such-letter') ||
      isRefusal(query.error, 'invalid-input'),
  };
}
