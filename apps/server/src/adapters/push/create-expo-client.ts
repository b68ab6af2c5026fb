import { Expo, type ExpoPushMessage } from 'expo-server-sdk';
import Joi from 'joi';
import { match, P } from 'ts-pattern';
import { Pool } from 'undici';
import { ProviderError, type ProviderFailure } from '../provider-error.ts';

export const EXPO_PROVIDER_NAME = 'expo-push';

export interface ExpoSettings {
  baseUrl: string;
  accessToken: string;
  timeoutMs: number;
}

export interface ExpoRejection {
  status: 'error';
  details?: { error?: string };
}

type ExpoTicket = { status: 'ok'; id: string } | ExpoRejection;
type ExpoReceipts = Record<string, { status: 'ok' } | ExpoRejection>;

/** Each method sends one chunk, and rejects with a `ProviderError`. */
interface ExpoClient {
  /** Resolves to one ticket per message, in the order of `messages`. */
  requestTickets(messages: ExpoPushMessage[]): Promise<ExpoTicket[]>;
  requestReceipts(ticketIds: string[]): Promise<ExpoReceipts>;
}

const receiptSchema = Joi.object({
  status: Joi.valid('ok', 'error').required(),
  details: Joi.object({ error: Joi.string() }).unknown(),
}).unknown();

const receiptsSchema = Joi.object<ExpoReceipts>().pattern(Joi.string(), receiptSchema);

const ticketsSchema = Joi.array<ExpoTicket[]>().items(
  receiptSchema.keys({ id: Joi.string().when('status', { is: 'ok', then: Joi.required() }) }),
);

function classifyFailure(error: unknown): ProviderFailure {
  return match<unknown, ProviderFailure>(error)
    .with({ statusCode: P.number.gt(200).select() }, (status) => ({ reason: 'rejected', status }))
    .with({ cause: { code: P.string.endsWith('_TIMEOUT') } }, () => ({ reason: 'timeout' }))
    .with({ cause: P.instanceOf(Error) }, () => ({ reason: 'network' }))
    .otherwise(() => ({ reason: 'malformed_response' }));
}

async function parseResponse<Body>(
  response: Promise<unknown>,
  schema: Joi.AnySchema<Body>,
): Promise<Body> {
  try {
    return await schema.validateAsync(await response);
  } catch (error) {
    throw new ProviderError(EXPO_PROVIDER_NAME, classifyFailure(error));
  }
}

export function createExpoClient({ baseUrl, accessToken, timeoutMs }: ExpoSettings): ExpoClient {
  // The SDK has no origin or timeout option. Its `httpAgent` supplies both.
  const httpAgent = new Pool(new URL(baseUrl).origin, {
    connectTimeout: timeoutMs,
    headersTimeout: timeoutMs,
    bodyTimeout: timeoutMs,
  });
  const expo = new Expo({ accessToken, httpAgent });

  return {
    requestTickets: (messages) =>
      parseResponse(expo.sendPushNotificationsAsync(messages), ticketsSchema),
    requestReceipts: (ticketIds) =>
      parseResponse(expo.getPushNotificationReceiptsAsync(ticketIds), receiptsSchema),
  };
}
