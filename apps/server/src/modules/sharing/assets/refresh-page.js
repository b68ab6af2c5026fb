/* global AbortSignal, document, DOMParser, fetch, location, setTimeout */

const REFRESH_INTERVAL_MS = 4000;
const REQUEST_TIMEOUT_MS = 10_000;

/** Resolves to null if the request fails or the response is not a page. */
async function fetchMainElement() {
  try {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await fetch(location.href, { signal });
    const page = new DOMParser().parseFromString(await response.text(), 'text/html');
    return response.status < 500 ? page.querySelector('main') : null;
  } catch {
    return null;
  }
}

async function refreshPage() {
  if (!document.hidden) {
    const mainElement = await fetchMainElement();
    document.querySelector('#offline').hidden = mainElement !== null;
    if (mainElement && !mainElement.isEqualNode(document.querySelector('main'))) {
      document.querySelector('main').replaceWith(mainElement);
    }
  }
  if (document.querySelector('main').dataset.open === 'true') {
    setTimeout(refreshPage, REFRESH_INTERVAL_MS);
  }
}

setTimeout(refreshPage, REFRESH_INTERVAL_MS);
