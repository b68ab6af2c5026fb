import { useState } from 'react';

interface PullToRefresh {
  /** True only after a pull, so that a background refetch displays no indicator. */
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function usePullToRefresh(refetch: () => Promise<unknown>): PullToRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return { isRefreshing, onRefresh: () => void refreshData() };
}
