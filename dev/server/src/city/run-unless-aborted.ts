/** Gives a synchronous `operation` the provider contract: it rejects on an error or an abort. */
export function runUnlessAborted<Result>(
  signal: AbortSignal,
  operation: () => Result,
): Promise<Result> {
  return new Promise((resolve) => {
    signal.throwIfAborted();
    resolve(operation());
  });
}
