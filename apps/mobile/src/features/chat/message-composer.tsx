import { arktypeResolver } from '@hookform/resolvers/arktype';
import { MAX_MESSAGE_LENGTH, type OrderRole, sendMessageSchema } from '@mobility/domain';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChipRow } from '../../ui/chip-row.tsx';
import { Chip } from '../../ui/chip.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Row } from '../../ui/row.tsx';
import { TextInput } from '../../ui/text-input.tsx';
import { useTheme } from '../../ui/theme.tsx';
import { RADII, SIZES, SPACING } from '../../ui/tokens.ts';

const QUICK_REPLIES = {
  customer: ['comingOut', 'atPickup', 'whereAreYou', 'pleaseWait', 'thanks'],
  driver: ['onMyWay', 'arrived', 'inTraffic', 'whereAreYou', 'thanks'],
} as const;

const draftSchema = sendMessageSchema.pick('text');

interface MessageComposerProps {
  role: OrderRole;
  onSend: (text: string) => void;
}

export function MessageComposer({ role, onSend }: MessageComposerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: arktypeResolver(draftSchema),
    defaultValues: { text: '' },
  });
  const { field } = useController({ control, name: 'text' });
  const quickReplies = QUICK_REPLIES[role].map((key) => t(`chat.quickReplies.${key}`));
  const submitDraft = handleSubmit(({ text }) => {
    onSend(text);
    reset();
  });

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
          value={field.value}
          onChangeText={field.onChange}
          maxLength={MAX_MESSAGE_LENGTH}
          enterKeyHint="send"
          submitBehavior="submit"
          onSubmitEditing={() => void submitDraft()}
          style={[styles.input, { backgroundColor: colors.surface }]}
        />
        <IconButton
          icon={ArrowUp}
          label={t('common.actions.send')}
          variant="primary"
          isDisabled={!formState.isValid}
          onPress={() => void submitDraft()}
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
