import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../api/app-thunk.ts';
import { Chip } from '../../ui/chip.tsx';
import type { OutboxMessage } from './chat-outbox-slice.ts';
import { deliverMessage } from './chat-requests.ts';
import { MessageBubble } from './message-bubble.tsx';

export function OutboxBubble({ message }: { message: OutboxMessage }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { text, status } = message;

  if (status !== 'failed') {
    return <MessageBubble isOwn text={text} caption={t(`chat.status.${status}`)} />;
  }
  return (
    <MessageBubble isOwn text={text} tone="accent">
      <Chip
        tone="danger"
        icon={RotateCw}
        label={t('chat.status.failed')}
        onPress={() => void dispatch(deliverMessage(message))}
      />
    </MessageBubble>
  );
}
