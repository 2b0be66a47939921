import { QueryClient } from '@tanstack/react-query';
import { Refusal } from '@/domain/refusals';
import { SECOND } from '@/domain/time';

const mayPass = (error: unknown) =>
  error !== null && !(error instanceof Refusal);

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        // The server marks what has changed, so nothing goes stale by age.
        staleTime: Infinity,
        retry: (failures, error) => failures < 1 && mayPass(error),
        refetchInterval: ({ state }) => mayPass(state.error) && 10 * SECOND,
      },
      // A queued send could leave long after its writer had changed their mind.
      mutations: { networkMode: 'always' },
    },
  });
