import { MAX_MESSAGE_LENGTH, type OrderRole, sendMessageSchema } from '@mobility/domain';
import { type } from 'arktype';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ChipRow } from '../../ui/chip-row.tsx';
import { Chip } from '../../ui/chip.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Row } from '../../ui/row.tsx';
import { TextInput } from '../../ui/text-input.tsx';
import { useTheme } from '../../ui/theme.tsx';
import { RADII, SIZES, SPACING } from '../../ui/tokens.ts';
import { chatDraftChanged, selectChatDrafts } from './chat-drafts-slice.ts';

const QUICK_REPLIES = {
  customer: ['comingOut', 'atPickup', 'whereAreYou', 'pleaseWait', 'thanks'],
  driver: ['onMyWay', 'arrived', 'inTraffic', 'whereAreYou', 'thanks'],
} as const;

const draftSchema = sendMessageSchema.pick('text');

interface MessageComposerProps {
  orderId: string;
  role: OrderRole;
  onSend: (text: string) => void;
}

export function MessageComposer({ orderId, role, onSend }: MessageComposerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const draft = useSelector(selectChatDrafts)[orderId] ?? '';
  const parsedDraft = draftSchema({ text: draft });
  const isInvalid = parsedDraft instanceof type.errors;
  const quickReplies = QUICK_REPLIES[role].map((key) => t(`chat.quickReplies.${key}`));
  function changeDraft(text: string): void {
    dispatch(chatDraftChanged({ orderId, text }));
  }

  function submitDraft(): void {
    if (!isInvalid) {
      onSend(parsedDraft.text);
      changeDraft('');
    }
  }

  return (
    <>
      <ChipRow>
        {quickReplies.map((text) => (
          <Chip key={text} label={text} tone="accent" onPress={() => onSend(text)} />
        ))}
      </ChipRow>
      <Row>
        <TextInput
          aria-label={t('chat.placeholder')}
          placeholder={t('chat.placeholder')}
          value={draft}
          onChangeText={changeDraft}
          maxLength={MAX_MESSAGE_LENGTH}
          enterKeyHint="send"
          submitBehavior="submit"
          onSubmitEditing={submitDraft}
          style={[styles.input, { backgroundColor: colors.surface }]}
        />
        <IconButton
          icon={ArrowUp}
          label={t('common.actions.send')}
          variant="primary"
          isDisabled={isInvalid}
          onPress={submitDraft}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.sheet,
  },
});
