import { countBy } from 'es-toolkit';
import { ApiClientError } from '../index.ts';

/** Resolves to `ok` or to the error code of the response. */
export async function getOutcome(request: Promise<unknown>) {
  try {
    await request;
    return 'ok';
  } catch (error) {
    if (error instanceof ApiClientError) {
      return error.code;
    }
    throw error;
  }
}

export async function countOutcomes(requests: Promise<unknown>[]) {
  return countBy(await Promise.all(requests.map(getOutcome)), (outcome) => outcome);
}
