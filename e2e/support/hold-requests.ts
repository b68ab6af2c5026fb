import type { Page } from '@playwright/test';

/** Keeps matching requests pending. After `failAll`, they and later ones fail until `page.unroute`. */
export async function holdRequests(page: Page, urlPattern: string) {
  const failure = Promise.withResolvers<undefined>();
  await page.route(urlPattern, async (route) => {
    await failure.promise;
    await route.abort();
  });
  return { failAll: () => failure.resolve(undefined) };
}
