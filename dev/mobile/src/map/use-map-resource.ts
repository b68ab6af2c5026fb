import { useEffect, useState } from 'react';
import type { MapResource } from './map-client.ts';

/** A reload requests only data that has expired or has failed to load. */
const RELOAD_INTERVAL_MS = 10_000;

interface ResourceState<Data> {
  /** The last query that has loaded or failed. */
  settledQuery: string | null;
  /** The latest loaded data, which stays while the next query loads. */
  data: Data | undefined;
  previousData: Data | undefined;
}

interface ResourceResult<Data> extends Omit<ResourceState<Data>, 'settledQuery'> {
  isLoading: boolean;
}

function settleQuery<Data>(
  state: ResourceState<Data>,
  query: string,
  data = state.data,
): ResourceState<Data> {
  if (data !== state.data) {
    return { settledQuery: query, data, previousData: state.data };
  }
  return query === state.settledQuery ? state : { ...state, settledQuery: query };
}

/** Loads `query` unless it is null. After a failure, `isLoading` is false and `data` unchanged. */
export function useMapResource<Data>(
  resource: MapResource<Data>,
  query: string | null,
): ResourceResult<Data> {
  const [state, setState] = useState<ResourceState<Data>>(() => {
    const cachedData = query === null ? undefined : resource.getCachedData(query);
    // Another map's data keeps a new map from being blank until its first response.
    const data = cachedData ?? resource.getLatestData();
    return { settledQuery: cachedData ? query : null, data, previousData: undefined };
  });

  useEffect(() => {
    if (query === null) {
      return undefined;
    }
    const controller = new AbortController();
    const refreshState = async (): Promise<void> => {
      const data = await resource.loadData(query, controller.signal).catch(() => undefined);
      if (!controller.signal.aborted) {
        setState((current) => settleQuery(current, query, data));
      }
    };
    void refreshState();
    const reloadTimer = setInterval(() => void refreshState(), RELOAD_INTERVAL_MS);
    return () => {
      controller.abort();
      clearInterval(reloadTimer);
    };
  }, [resource, query]);

  const { settledQuery, data, previousData } = state;
  return { data, previousData, isLoading: query !== null && query !== settledQuery };
}
