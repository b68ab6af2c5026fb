import { OFFER_TIMEOUT_MS, type UserNotification } from '@mobility/domain';
import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';
import { chunk, partition, zip } from 'es-toolkit';
import { Expo, type ExpoPushMessage } from 'expo-server-sdk';
import type { ErrorReporter } from '../monitoring/error-reporter.ts';
import { ProviderError } from '../provider-error.ts';
import {
  createExpoClient,
  EXPO_PROVIDER_NAME,
  type ExpoRejection,
  type ExpoSettings,
} from './create-expo-client.ts';
import type {
  NotificationSender,
  PushMessage,
  PushReceipt,
  PushResult,
} from './notification-sender.ts';

type DeliveryOptions = Pick<ExpoPushMessage, 'channelId' | 'priority' | 'ttl'>;

/**
 * The app creates an Android channel for each `channelId`. `ttl` is in seconds and defaults to four
 * weeks. Android delays normal priority while the device sleeps.
 */
const DELIVERY_OPTIONS: Record<UserNotification['data']['kind'], DeliveryOptions> = {
  offer: { channelId: 'offers', priority: 'high', ttl: millisecondsToSeconds(OFFER_TIMEOUT_MS) },
  order: { channelId: 'orders', priority: 'high', ttl: secondsInHour },
  approach: { channelId: 'orders', priority: 'high', ttl: 2 * secondsInMinute },
  job: { channelId: 'orders', priority: 'high', ttl: secondsInHour },
  message: { channelId: 'messages', priority: 'high', ttl: secondsInHour },
  account: { channelId: 'orders', priority: 'default' },
};

function toExpoMessage({ token, notification }: PushMessage): ExpoPushMessage {
  const { title, body, data } = notification;
  return { to: token, title, body, data, sound: 'default', ...DELIVERY_OPTIONS[data.kind] };
}

export function createExpoNotificationSender(
  settings: ExpoSettings,
  errorReporter: ErrorReporter,
): NotificationSender {
  const client = createExpoClient(settings);

  /** Reports every rejection that the operator can act on, such as `InvalidCredentials`. */
  function handleRejection({ details }: ExpoRejection): 'unregistered' | 'failed' {
    const code = details?.error;
    if (code === 'DeviceNotRegistered') {
      return 'unregistered';
    }
    const error = new ProviderError(EXPO_PROVIDER_NAME, { reason: 'rejected', code });
    errorReporter.reportError(error, { operation: 'deliverPushNotification' });
    return 'failed';
  }

  /** Never rejects, so that the caller still receives the tickets of the other chunks. */
  async function sendChunk(messages: PushMessage[]): Promise<PushResult[]> {
    try {
      const tickets = await client.requestTickets(messages.map(toExpoMessage));
      return zip(messages, tickets).map(([{ token }, ticket]) =>
        ticket.status === 'ok'
          ? { token, status: 'accepted', ticketId: ticket.id }
          : { token, status: handleRejection(ticket) },
      );
    } catch (error) {
      errorReporter.reportError(error, { operation: 'sendPushNotifications' });
      return messages.map(({ token }) => ({ token, status: 'failed' }));
    }
  }

  async function getReceiptChunk(ticketIds: string[]): Promise<PushReceipt[]> {
    const receipts = await client.requestReceipts(ticketIds);
    return Object.entries(receipts).map(([ticketId, receipt]) => ({
      ticketId,
      status: receipt.status === 'ok' ? 'delivered' : handleRejection(receipt),
    }));
  }

  return {
    async sendNotifications(messages) {
      const [validMessages, invalidMessages] = partition(messages, ({ token }) =>
        Expo.isExpoPushToken(token),
      );
      const resultChunks = await Promise.all(
        chunk(validMessages, Expo.pushNotificationChunkSizeLimit).map(sendChunk),
      );
      return [
        ...resultChunks.flat(),
        ...invalidMessages.map(({ token }): PushResult => ({ token, status: 'unregistered' })),
      ];
    },

    async getReceipts(ticketIds) {
      const receiptChunks = await Promise.all(
        chunk(ticketIds, Expo.pushNotificationReceiptChunkSizeLimit).map(getReceiptChunk),
      );
      return receiptChunks.flat();
    },
  };
}
