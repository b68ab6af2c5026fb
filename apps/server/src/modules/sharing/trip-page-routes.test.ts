import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import { createAcceptedOrder, shareOrder } from '../../../test/index.ts';

describe('GET /trip/:token', () => {
  it('forbids other origins, referrers, indexing and caching', async () => {
    const { customer, order } = await createAcceptedOrder(await createTestServer());

    const response = await fetch(await shareOrder(customer, order.id));

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'text/html; charset=utf-8',
      'content-security-policy': expect.stringContaining("default-src 'none'; script-src 'self';"),
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex, nofollow',
      'cache-control': 'no-store',
    });
  });

  it.each([
    ['en-GB,en;q=0.9', 'This link is no longer active'],
    ['mn,en;q=0.5', 'Холбоос хүчингүй байна'],
    ['ko', 'Холбоос хүчингүй байна'],
  ])('explains an unknown link for Accept-Language=%s', async (acceptLanguage, expectedTitle) => {
    const server = await createTestServer();

    const response = await server.anonymous.sendRequest('/trip/unknown', {
      headers: { 'Accept-Language': acceptLanguage },
    });

    expect(await response.text()).toContain(expectedTitle);
  });
});

describe('GET /assets/*path', () => {
  it.each([
    ['layout.css', 'text/css'],
    ['wght.css', 'text/css'],
    ['refresh-page.js', 'text/javascript'],
    ['truck1_5.svg', 'image/svg+xml'],
    ['files/inter-cyrillic-ext-wght-normal.woff2', 'font/woff2'],
  ])('serves %s as %s', async (path, expectedType) => {
    const server = await createTestServer();

    const response = await server.anonymous.sendRequest(`/assets/${path}`);

    expect(response.headers.get('Content-Type')).toContain(expectedType);
  });

  it('answers not_found for a file that is not an asset', async () => {
    const server = await createTestServer();

    await expect(server.anonymous.get('/assets/package.json')).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});
