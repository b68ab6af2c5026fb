import type { ChatMessage } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { QueryErrorState } from '../../common/lists/query-error-state.tsx';
import { formatTime } from '../../i18n/format-dates.ts';
import { selectUserId } from '../../state/session-slice.ts';
import { Column } from '../../ui/column.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { SkeletonGroup } from '../../ui/skeleton-group.tsx';
import { Skeleton } from '../../ui/skeleton.tsx';
import { SIZES, SPACING } from '../../ui/tokens.ts';
import { type OutboxMessage, selectOutboxMessages } from './chat-outbox-slice.ts';
import { MessageBubble } from './message-bubble.tsx';
import { OutboxBubble } from './outbox-bubble.tsx';
import type { Conversation } from './use-conversation.ts';

interface MessageListProps {
  orderId: string;
  conversation: Conversation;
}

export function MessageList({ orderId, conversation }: MessageListProps): ReactElement {
  const { messages, query } = conversation;
  const outboxMessages = useSelector(selectOutboxMessages)
    .filter((message) => message.orderId === orderId)
    .reverse();
  const allMessages: (OutboxMessage | ChatMessage)[] = [...outboxMessages, ...messages];

  function loadOlderMessages(): void {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  if (allMessages.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, styles.placeholder]}
      >
        <ListPlaceholder conversation={conversation} />
      </ScrollView>
    );
  }
  // An inverted list keeps the newest message in view when the keyboard resizes it.
  return (
    <FlatList
      inverted
      data={allMessages}
      keyExtractor={(message) => message.id}
      renderItem={({ item }) =>
        'status' in item ? <OutboxBubble message={item} /> : <StoredBubble message={item} />
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onEndReached={loadOlderMessages}
    />
  );
}

function StoredBubble({ message }: { message: ChatMessage }): ReactElement {
  const { t } = useTranslation();
  const isOwn = useSelector(selectUserId) === message.senderId;
  const time = formatTime(message.sentAt);
  const status = t(message.isRead ? 'chat.status.read' : 'chat.status.sent');
  return (
    <MessageBubble
      text={message.text}
      isOwn={isOwn}
      caption={isOwn ? `${time} · ${status}` : time}
    />
  );
}

function ListPlaceholder({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const { query, role } = conversation;
  if (query.currentData) {
    return (
      <EmptyState
        isCompact
        illustration="chat"
        title={t('chat.emptyTitle')}
        message={t(`chat.emptyMessage.${role}`)}
      />
    );
  }
  if (query.isError) {
    return <QueryErrorState query={query} isCompact />;
  }
  return (
    <SkeletonGroup flex={1} justify="flex-end" gap="lg">
      <Skeleton width="55%" height={SIZES.touchTarget} radius="control" />
      <Column align="flex-end">
        <Skeleton width="40%" height={SIZES.touchTarget} radius="control" />
      </Column>
      <Skeleton width="70%" height={SIZES.touchTarget} radius="control" />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  placeholder: { flexGrow: 1, justifyContent: 'center' },
});
