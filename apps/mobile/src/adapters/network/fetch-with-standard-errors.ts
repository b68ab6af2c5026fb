/** Expo's fetch rejects with a plain `Error` both on a network failure and on an abort. */
export const fetchWithStandardErrors: typeof fetch = async (input, init) => {
  try {
    return await fetch(input, init);
  } catch (error) {
    const signal = init?.signal ?? (input instanceof Request ? input.signal : undefined);
    signal?.throwIfAborted();
    throw new TypeError('Network request failed', { cause: error });
  }
};
