import type { TestServer } from '../start-server.ts';
import type { UserClient } from '../user-client.ts';

/** Registers a push token. Returns a function that lists the titles sent to it, oldest first. */
export async function recordPushTitles(server: TestServer, user: UserClient) {
  const token = `ExponentPushToken[${user.id}]`;
  await server.context.backgroundTasks.waitUntilIdle();
  await user.put(`/users/${user.id}/pushToken`, { token });
  return async () => {
    await server.context.backgroundTasks.waitUntilIdle();
    return server.notificationSender.messages
      .filter((message) => message.token === token)
      .map((message) => message.notification.title);
  };
}
