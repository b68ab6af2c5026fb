import { ERROR_STATUSES, type ErrorCode, type ErrorDetails } from '@mobility/domain';
import type { Page, Route } from '@playwright/test';

/** Returns a function that ends the interception. */
async function interceptRequests(
  page: Page,
  path: string | RegExp,
  handleRoute: (route: Route) => unknown,
) {
  const matchesUrl = ({ pathname }: URL) =>
    typeof path === 'string' ? pathname === path : path.test(pathname);
  await page.route(matchesUrl, handleRoute);
  return () => page.unroute(matchesUrl);
}

/** Delays the requests for `path` until the returned function is called. */
export async function holdRequests(page: Page, path: string | RegExp) {
  const { promise: released, resolve: release } = Promise.withResolvers<null>();
  await interceptRequests(page, path, async (route) => {
    await released;
    await route.fallback();
  });
  return () => release(null);
}

/** Answers the requests for `path` with an error until the returned function is called. */
export function failRequests(
  page: Page,
  path: string | RegExp,
  code: ErrorCode = 'internal_error',
  details: ErrorDetails = {},
) {
  return interceptRequests(page, path, (route) =>
    route.fulfill({
      status: ERROR_STATUSES[code],
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { error: { code, message: code, ...details } },
    }),
  );
}

/** Replaces `fields` in the server's responses for `path` until the returned function is called. */
export function overrideResponses(page: Page, path: string | RegExp, fields: object) {
  return interceptRequests(page, path, async (route) => {
    const response = await route.fetch();
    const body = (await response.json()) as object;
    await route.fulfill({ response, json: { ...body, ...fields } });
  });
}

/** A route handler that lets the server apply the request, and then fails the connection. */
export async function dropResponse(route: Route) {
  await route.fetch();
  await route.abort();
}
