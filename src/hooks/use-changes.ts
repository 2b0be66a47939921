import {
  useQueryClient,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { TOPICS, type ChangeMarks, type Topic } from '@/domain/api';
import { watchDatabase } from '@/src/services/firebase';
import { connectionsQuery, useConnections } from './use-connections';
import { mailboxQuery, useMailbox } from './use-mailbox';
import { useMember } from './use-member';
import { refreshTrail, trailQuery, useTrail } from './use-trail';

/** The marks that the data on this device is known to be as new as. */
export const marksKey = ['marks'];

export const topicKeys: Record<Topic, QueryKey> = {
  mailbox: mailboxQuery.queryKey,
  connections: connectionsQuery.queryKey,
  trail: trailQuery().queryKey,
};

async function catchUp(
  queryClient: QueryClient,
  topic: Topic,
  mark: string | undefined,
) {
  const queryKey = topicKeys[topic];
  // A fetch that is already under way may have left before the change.
  await queryClient.cancelQueries({ queryKey });
  await (topic === 'trail'
    ? refreshTrail(queryClient)
    : queryClient.invalidateQueries({ queryKey }));
  if (queryClient.getQueryState(queryKey)?.isInvalidated) return;
  queryClient.setQueryData<ChangeMarks>(marksKey, (marks) => ({
    ...marks,
    [topic]: mark,
  }));
}

/** Keeps the mailbox, the trail and the connections current without polling. */
export function useChanges() {
  const { userId } = useMember();
  const queryClient = useQueryClient();

  // Observed for the whole session, so that they are fetched and cached whichever tab shows.
  useMailbox();
  useConnections();
  useTrail();

  useEffect(() => {
    let seen = queryClient.getQueryData<ChangeMarks>(marksKey) ?? {};
    const onMarks = (marks: ChangeMarks) => {
      for (const topic of TOPICS)
        if (marks[topic] !== seen[topic])
          void catchUp(queryClient, topic, marks[topic]);
      seen = marks;
    };
    return watchDatabase((database, onError) =>
      database.watchMarks(userId, onMarks, onError),
    );
  }, [queryClient, userId]);
}
