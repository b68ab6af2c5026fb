import type { Order } from '@mobility/domain';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton } from '../../common/orders/call-button.tsx';
import { useAppNavigation } from '../../navigation/routes.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { Row } from '../../ui/row.tsx';
import { useConversation } from './use-conversation.ts';

/** Calls the other party of an active order, or opens the chat with them. */
export function ContactButtons({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { otherParty, unreadCount } = useConversation(order);
  return (
    <Row>
      {otherParty?.phone && (
        <CallButton label={t('common.actions.call')} phone={otherParty.phone} />
      )}
      <IconButton
        icon={MessageCircle}
        label={
          unreadCount > 0
            ? t('orders.contact.unreadMessages', { unreadCount })
            : t('common.actions.message')
        }
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Chat', { orderId: order.id })}
      />
    </Row>
  );
}
