import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useAdapters } from '../adapters/adapters.ts';
import { selectUserId } from '../state/session-slice.ts';

/** Tags error reports with the user's id while the caller is mounted. */
export function useMonitoringUser(): void {
  const { monitoring } = useAdapters();
  const userId = useSelector(selectUserId);

  useEffect(() => {
    monitoring.setUserId(userId);
    return () => monitoring.setUserId(null);
  }, [monitoring, userId]);
}
