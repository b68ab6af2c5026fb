import { isActiveState, type Order } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../api/app-thunk.ts';
import { usePhotoSource } from '../../api/use-photo-source.ts';
import { CallButton } from '../../common/orders/call-button.tsx';
import { OrderLoader } from '../../common/orders/order-loader.tsx';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Column } from '../../ui/column.tsx';
import { Divider } from '../../ui/divider.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { sendMessage } from './chat-requests.ts';
import { MessageComposer } from './message-composer.tsx';
import { MessageList } from './message-list.tsx';
import { type Conversation, useConversation } from './use-conversation.ts';
import { useReadReceipts } from './use-read-receipts.ts';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  return (
    <OrderLoader orderId={route.params.orderId}>{(order) => <Chat order={order} />}</OrderLoader>
  );
}

function Chat({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const conversation = useConversation(order);
  const phone = conversation.otherParty?.phone;
  useReadReceipts(order.id, conversation);

  function sendText(text: string): void {
    void dispatch(sendMessage({ orderId: order.id, driverId: order.driverId }, text));
  }

  return (
    <Screen
      body="list"
      onBack={() => navigation.goBack()}
      headerContent={<ChatTitle order={order} conversation={conversation} />}
      headerAction={
        phone && (
          <Column paddingX="md">
            <CallButton label={t('common.actions.call')} phone={phone} />
          </Column>
        )
      }
      footer={
        isActiveState(order.state) ? (
          <MessageComposer orderId={order.id} role={conversation.role} onSend={sendText} />
        ) : (
          <Banner title={t('chat.closedTitle')} message={t('chat.closedMessage')} />
        )
      }
    >
      <Divider />
      <MessageList orderId={order.id} conversation={conversation} />
    </Screen>
  );
}

function ChatTitle({
  order,
  conversation,
}: {
  order: Order;
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation();
  const isCustomer = conversation.role === 'customer';
  const portrait = usePhotoSource(isCustomer ? order.driver?.portraitPhotoId : null);
  const name = conversation.otherParty?.name ?? t('chat.title');
  return (
    <ListRow
      leading={<Avatar name={name} source={portrait} size={40} />}
      title={name}
      titleLineCount={1}
      subtitle={isCustomer ? order.driver?.vehicle.plate : t('chat.customer')}
    />
  );
}
