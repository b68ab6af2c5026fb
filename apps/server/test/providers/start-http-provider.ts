import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { noop } from 'es-toolkit';
import { onTestFinished } from 'vitest';

export interface RecordedRequest {
  method: string | undefined;
  path: string;
  query: Record<string, string>;
  headers: IncomingHttpHeaders;
  /** Parsed if the content type is JSON, otherwise text. */
  body: unknown;
}

export type ProviderResponse =
  | { status?: number; headers?: Record<string, string>; body: string | object }
  | 'no_response'
  | 'incomplete_body'
  | 'connection_reset';

export type ResponseSource =
  ProviderResponse | ((request: RecordedRequest) => ProviderResponse | Promise<ProviderResponse>);

async function readRequest(request: IncomingMessage): Promise<RecordedRequest> {
  const { method, headers, url = '/' } = request;
  const { pathname, searchParams } = new URL(url, 'http://127.0.0.1');
  const isCompressed = headers['content-encoding'] === 'gzip';
  const body = await text(isCompressed ? request.pipe(createGunzip()) : request);
  return {
    method,
    path: pathname,
    query: Object.fromEntries(searchParams),
    headers,
    body: headers['content-type'] === 'application/json' ? JSON.parse(body) : body,
  };
}

function writeResponse(serverResponse: ServerResponse, response: ProviderResponse) {
  if (response === 'connection_reset') {
    serverResponse.destroy();
  } else if (response === 'incomplete_body') {
    serverResponse.write('{');
  } else if (response !== 'no_response') {
    const { status = 200, headers, body } = response;
    serverResponse.writeHead(status, { 'content-type': 'application/json', ...headers });
    serverResponse.end(typeof body === 'string' ? body : JSON.stringify(body));
  }
}

/** Starts a loopback HTTP server that records its requests. It stops when the test finishes. */
export async function startHttpProvider(responseSource: ResponseSource) {
  const requests: RecordedRequest[] = [];

  const server = createServer((incomingMessage, serverResponse) => {
    // Reading rejects when the client times out first, and then no response is due.
    readRequest(incomingMessage).then(async (request) => {
      requests.push(request);
      const response =
        typeof responseSource === 'function' ? await responseSource(request) : responseSource;
      writeResponse(serverResponse, response);
    }, noop);
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });

  const { port } = server.address() as AddressInfo;
  return { baseUrl: `http://127.0.0.1:${port}`, requests };
}
