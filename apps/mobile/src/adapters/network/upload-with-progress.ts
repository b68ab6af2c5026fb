import type { Upload } from './network-adapter.ts';

function createResponse(xhr: XMLHttpRequest): Response {
  return new Response(xhr.responseText === '' ? null : xhr.responseText, {
    status: xhr.status,
    headers: { 'Content-Type': xhr.getResponseHeader('Content-Type') ?? 'text/plain' },
  });
}

/** Uses `XMLHttpRequest`, because Expo's fetch reports no upload progress. */
export function uploadWithProgress(
  request: Request,
  { bytes, contentType, onProgress }: Upload,
): Promise<Response> {
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open(request.method, request.url);
    request.headers.forEach((value, name) => xhr.setRequestHeader(name, value));
    // Android fails a request that has a body but no content type.
    xhr.setRequestHeader('Content-Type', contentType);
    xhr.upload.onprogress = ({ loaded }) => onProgress(loaded / bytes.length);
    xhr.onload = () => resolve(createResponse(xhr));
    xhr.onerror = () => reject(new TypeError('Network request failed'));
    xhr.onabort = () => reject(new Error(`The upload to url=${request.url} was aborted`));
    xhr.ontimeout = xhr.onerror;
    request.signal.addEventListener('abort', () => xhr.abort());
    xhr.send(bytes);
  });
}
