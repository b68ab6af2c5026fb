import { chunk } from 'es-toolkit';
import {
  type RecordedRequest,
  type ResponseSource,
  startHttpProvider,
} from './start-http-provider.ts';

/** An envelope has one header line, then a header line and a payload line for each item. */
function parseEnvelopeItems({ body }: RecordedRequest) {
  const lines = String(body).split('\n').slice(1);
  const values = lines.map((line) => JSON.parse(line) as Record<string, unknown>);
  return chunk(values, 2).map(([header, payload]) => ({ type: header?.type, payload }));
}

/** Starts a loopback server that receives the envelopes of the Sentry SDK. */
export async function startSentryProvider(response: ResponseSource = { body: {} }) {
  const { baseUrl, requests } = await startHttpProvider(response);
  return {
    dsn: `http://public@${new URL(baseUrl).host}/1`,
    getPayloads: (itemType: 'event' | 'span') =>
      requests
        .flatMap(parseEnvelopeItems)
        .filter(({ type }) => type === itemType)
        .map(({ payload }) => payload),
    getReceivedText: () => requests.map(({ body }) => String(body)).join('\n'),
  };
}
