import type { Scene, Traffic } from '@mobility/dev-city-map';
import ky from 'ky';
import QuickLRU from 'quick-lru';

const LOAD_TIMEOUT_MS = 15_000;
const CACHE_SIZE = 12;
const TRAFFIC_MAX_AGE_MS = 30_000;

/** An endpoint with a cache that all maps of the adapter share. */
export interface MapResource<Data> {
  getCachedData: (query: string) => Data | undefined;
  /** Returns the last data that any map loaded. */
  getLatestData: () => Data | undefined;
  loadData: (query: string, signal: AbortSignal) => Promise<Data>;
}

export interface MapClient {
  scenes: MapResource<Scene>;
  traffic: MapResource<Traffic>;
}

function createResource<Data>(url: string, maxAgeMs = Infinity): MapResource<Data> {
  const cache = new QuickLRU<string, Data>({ maxSize: CACHE_SIZE, maxAge: maxAgeMs });
  let latestData: Data | undefined;
  return {
    getCachedData: (query) => cache.peek(query),
    getLatestData: () => latestData,
    async loadData(query, signal) {
      const cachedData = cache.get(query);
      if (cachedData) {
        return cachedData;
      }
      const data = await ky
        .get(`${url}?${query}`, { signal, timeout: LOAD_TIMEOUT_MS })
        .json<Data>();
      cache.set(query, data);
      latestData = data;
      return data;
    },
  };
}

export function createMapClient(serverUrl: string): MapClient {
  return {
    scenes: createResource(`${serverUrl}/city/scene`),
    traffic: createResource(`${serverUrl}/city/traffic`, TRAFFIC_MAX_AGE_MS),
  };
}
