import type { ChatMessage } from '@mobility/domain';
import {
  buildAcceptedOrder,
  buildCompletedOrder,
  buildDriver,
  buildOrder,
  buildUser,
} from '@mobility/domain/test';
import { screen, userEvent } from '@testing-library/react-native';
import { createErrorResponse, createPage, type Responses } from '../../../test/fake-api.ts';
import type { RenderOptions } from '../../../test/render-app.tsx';
import { setDeviceState } from '../../../test/set-device-state.ts';
import {
  flushResponses,
  ORDER_ID,
  ORDER_PATH,
  pressAndFlush,
  renderOrder,
  sendEvent,
} from '../orders/test/render-order.ts';
import { selectOutboxMessages } from './chat-outbox-slice.ts';

const LIST_ROUTE = `GET ${ORDER_PATH}/messages`;
const SEND_ROUTE = `POST ${ORDER_PATH}/messages`;
const READ_ROUTE = `POST ${ORDER_PATH}/messages/read`;
const REJECTING_RESPONSES: Responses = { [SEND_ROUTE]: createErrorResponse('rate_limited') };

const DRIVER_MESSAGE: ChatMessage = {
  id: 'driver-message',
  orderId: ORDER_ID,
  senderId: buildDriver().userId,
  text: 'I am at the north gate',
  sentAt: '2027-01-11T04:00:00.000Z',
  isRead: false,
};

function renderChat(options: RenderOptions = {}, order = buildAcceptedOrder()) {
  return renderOrder(order, { route: { name: 'Chat', params: { orderId: ORDER_ID } }, ...options });
}

describe('ChatScreen', () => {
  it('sends the trimmed text', async () => {
    const { api } = await renderChat({ responses: { [SEND_ROUTE]: {} } });

    await userEvent.paste(screen.getByLabelText('Write a message'), ' Second entrance ');
    await pressAndFlush('Send');

    expect(api.listRequests(SEND_ROUTE)).toMatchObject([{ body: { text: 'Second entrance' } }]);
  });

  it('clears the field after sending', async () => {
    await renderChat({ responses: { [SEND_ROUTE]: {} } });

    await userEvent.paste(screen.getByLabelText('Write a message'), ' Second entrance ');
    await pressAndFlush('Send');

    expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('');
  });

  it('keeps typed text after leaving the chat and returning', async () => {
    await renderOrder(buildAcceptedOrder());
    await pressAndFlush('Message');
    await userEvent.paste(screen.getByLabelText('Write a message'), 'Second entrance');

    await pressAndFlush('Back');
    await pressAndFlush('Message');

    expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('Second entrance');
  });

  it('disables Send for blank text', async () => {
    await renderChat();

    await userEvent.paste(screen.getByLabelText('Write a message'), '  ');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('retries an unsent message with the same id', async () => {
    const { api } = await renderChat({ responses: REJECTING_RESPONSES });
    await pressAndFlush('I’m coming out');

    await pressAndFlush('Not sent · Retry');

    const [firstRequest, secondRequest] = api.listRequests(SEND_ROUTE);
    expect(secondRequest?.body).toEqual(firstRequest?.body);
  });

  it('keeps an unsent message after a restart', async () => {
    const { adapters } = await renderChat({ responses: REJECTING_RESPONSES });
    await userEvent.paste(screen.getByLabelText('Write a message'), 'Second entrance');
    await pressAndFlush('Send');
    await screen.unmount();

    const { storage, secureStorage } = adapters;
    await renderChat({ responses: REJECTING_RESPONSES, adapters: { storage, secureStorage } });

    expect(screen.getByText('Second entrance')).toBeOnTheScreen();
  });

  it('sends an unsent message on reconnection', async () => {
    const { api, device } = await renderChat({ responses: REJECTING_RESPONSES });
    await pressAndFlush('I’m coming out');
    api.responses[SEND_ROUTE] = {};

    await setDeviceState(device, { isOnline: false });
    await setDeviceState(device, { isOnline: true });
    await flushResponses();

    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  it('displays a message once if the server stored it despite an error response', async () => {
    const { api } = await renderChat({
      responses: REJECTING_RESPONSES,
      adapters: { createUuid: () => 'own-message' },
    });
    await userEvent.paste(screen.getByLabelText('Write a message'), 'Second entrance');
    await pressAndFlush('Send');
    const message = {
      ...DRIVER_MESSAGE,
      id: 'own-message',
      senderId: buildUser().id,
      text: 'Second entrance',
    };
    api.responses[LIST_ROUTE] = createPage([message]);

    await sendEvent(api, { type: 'message', message });

    expect(screen.getAllByText('Second entrance')).toHaveLength(1);
    expect(screen.queryByText('Not sent · Retry')).not.toBeOnTheScreen();
  });

  it('discards an unsent message when its driver cancels', async () => {
    const { api, store } = await renderChat({ responses: REJECTING_RESPONSES });
    await pressAndFlush('I’m coming out');

    await sendEvent(api, {
      type: 'order',
      order: buildOrder({ version: 3, driverCancelCount: 1 }),
    });

    expect(selectOutboxMessages(store.getState())).toEqual([]);
  });

  it('marks a message as read while the chat is open', async () => {
    const { api } = await renderChat();
    api.responses[LIST_ROUTE] = createPage([DRIVER_MESSAGE]);

    await sendEvent(api, { type: 'message', message: DRIVER_MESSAGE });

    expect(api.listRequests(READ_ROUTE)).toHaveLength(1);
  });

  it('counts a message as unread on the Order screen', async () => {
    const { api } = await renderOrder(buildAcceptedOrder());
    api.responses[LIST_ROUTE] = createPage([DRIVER_MESSAGE]);

    await sendEvent(api, { type: 'message', message: DRIVER_MESSAGE });

    expect(screen.getByRole('button', { name: 'Message, 1 unread' })).toBeOnTheScreen();
  });

  it('displays the history after a restart without a connection', async () => {
    const { adapters } = await renderChat({
      responses: { [LIST_ROUTE]: createPage([DRIVER_MESSAGE]) },
    });
    await screen.unmount();

    const { storage, secureStorage } = adapters;
    await renderChat({ device: { isOnline: false }, adapters: { storage, secureStorage } });

    expect(screen.getByText('I am at the north gate')).toBeOnTheScreen();
  });

  it('has no composer after the order has ended', async () => {
    await renderChat({}, buildCompletedOrder());

    expect(screen.getByText('This chat is closed')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Write a message')).not.toBeOnTheScreen();
  });
});
