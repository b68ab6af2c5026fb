import type { ServerContext } from './server-context.ts';

interface ProviderCall<Result> {
  operation: string;
  timeoutMs: number;
  sendRequest: (signal: AbortSignal) => Promise<Result>;
}

/** Returns null if the provider fails or exceeds `timeoutMs`, so that the caller can fall back. */
export async function callProvider<Result>(
  context: ServerContext,
  { operation, timeoutMs, sendRequest }: ProviderCall<Result>,
): Promise<Result | null> {
  try {
    return await sendRequest(AbortSignal.timeout(timeoutMs));
  } catch (error) {
    context.errorReporter.reportError(error, { operation });
    return null;
  }
}
