import type { Options } from 'ky';
import type { ApiClient } from '../index.ts';
import type { Caller } from './create-scenario.ts';

/** Who may call a route. authorization.test.ts maps each level to the status for each caller. */
export type AccessLevel =
  | 'public'
  | 'signedIn'
  | 'registeredDriver'
  | 'approvedDriver'
  | 'resourceOwner'
  | 'accountOwner'
  | 'staff';

/** A valid request for one route. */
export interface RouteCase {
  /** The method and the path pattern. */
  route: string;
  access: AccessLevel;
  /** A caller for whom the request succeeds. */
  owner: Caller;
  params?: Record<string, string>;
  query?: Record<string, string>;
  json?: object;
  upload?: Uint8Array | string;
}

export const PAGE_QUERY = { cursor: '1000000000', limit: '10' };

/** Inserts `params` into the path without encoding them. */
export function sendRouteCase(
  client: ApiClient,
  { route, params = {}, query, json, upload }: RouteCase,
  options: Options = {},
) {
  const [method, pattern = ''] = route.split(' ');
  const path = pattern.replace(/[:*](\w+)/g, (_match, name: string) => params[name] ?? '');
  const body = upload === undefined ? undefined : new Uint8Array(Buffer.from(upload));
  return client.sendRequest(path, { method, searchParams: query, json, body, ...options });
}
