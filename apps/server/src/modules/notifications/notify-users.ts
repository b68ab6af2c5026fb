import type { Language, UserNotification } from '@mobility/domain';
import type { ServerContext } from '../../server-context.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { sendPushMessages } from './push-delivery.ts';

export type NotificationText = Record<Language, Pick<UserNotification, 'title' | 'body'>>;

interface LocalizedNotification {
  text: NotificationText;
  data: UserNotification['data'];
}

async function deliverNotification(
  context: ServerContext,
  userIds: string[],
  { text, data }: LocalizedNotification,
): Promise<void> {
  const users = await context.db
    .selectFrom('users')
    .select(['id', 'language', 'notificationsEnabled'])
    .select((eb) =>
      eb
        .fn<string[]>('array', [
          eb.selectFrom('pushTokens').select('token').whereRef('userId', '=', 'users.id'),
        ])
        .as('pushTokens'),
    )
    .where('id', 'in', userIds)
    .execute();
  const recipients = users.map((user) => ({
    ...user,
    notification: { ...text[user.language], data },
  }));

  context.eventBus.publish(
    recipients.map(({ id, notification }) => ({
      kind: 'event',
      userId: id,
      event: { type: 'notification', notification },
    })),
  );
  await sendPushMessages(
    context,
    recipients
      .filter((recipient) => recipient.notificationsEnabled)
      .flatMap(({ pushTokens, notification }) =>
        pushTokens.map((token) => ({ token, notification })),
      ),
  );
}

/**
 * Sends the notification in each user's language after the commit, by WebSocket and by push.
 * The socket of a suspended app still looks open, so the server cannot choose one transport;
 * instead the app hides a push message that arrives while it is in the foreground.
 */
export function notifyUsers(
  unit: UnitOfWork,
  userIds: string[],
  notification: LocalizedNotification,
): void {
  unit.afterCommit((context) => {
    context.backgroundTasks.trackTask(
      'notifyUsers',
      deliverNotification(context, userIds, notification),
    );
  });
}
