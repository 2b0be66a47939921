import { useState } from 'react';

/** Props for a refresh control that spins only when it was pulled. */
export function usePullToRefresh(refresh?: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh =
    refresh &&
    (() => {
      setRefreshing(true);
      void refresh().finally(() => setRefreshing(false));
    });
  return { refreshing, onRefresh };
}
