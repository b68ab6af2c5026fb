import { arktypeResolver } from '@hookform/resolvers/arktype';
import {
  MAX_SUPPORT_MESSAGE_LENGTH,
  SUPPORT_TOPICS,
  type SupportRequest,
  supportRequestSchema,
} from '@mobility/domain';
import Backpack from 'lucide-react-native/icons/backpack';
import Banknote from 'lucide-react-native/icons/banknote';
import MessageCircleMore from 'lucide-react-native/icons/message-circle-more';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWriteErrorToast } from '../../../api/use-write-error-toast.ts';
import { DiscardSheet } from '../../../navigation/discard-sheet.tsx';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { useDiscardPrompt } from '../../../navigation/use-discard-prompt.ts';
import { Button } from '../../../ui/button.tsx';
import { Column } from '../../../ui/column.tsx';
import { FormTextField } from '../../../ui/form-text-field.tsx';
import { RadioRow } from '../../../ui/radio-row.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { useIsShortScreen } from '../../../ui/use-is-short-screen.ts';
import { useRequestSupportMutation } from '../history-endpoints.ts';
import { OrderReferenceCard } from './order-reference-card.tsx';

const TOPIC_ICONS = { lostItem: Backpack, fare: Banknote, other: MessageCircleMore };

interface SupportFormProps {
  /** Undefined for a request about the account, which has no choice of topic. */
  orderId: string | undefined;
  onSent: () => void;
}

export function SupportForm({ orderId, onSent }: SupportFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isShortScreen = useIsShortScreen();
  const showWriteError = useWriteErrorToast();
  const [requestSupport, { isLoading }] = useRequestSupportMutation();
  const { control, handleSubmit } = useForm<SupportRequest>({
    resolver: arktypeResolver(supportRequestSchema),
    defaultValues: { topic: orderId ? 'lostItem' : 'other', message: '' },
  });
  const { field: topicField } = useController({ control, name: 'topic' });
  const discardPrompt = useDiscardPrompt(useWatch({ control, name: 'message' }).trim() !== '');
  const submitRequest = handleSubmit((request) =>
    requestSupport({ orderId, ...request })
      .unwrap()
      .then(onSent, showWriteError),
  );

  return (
    <Screen
      title={t('history.support.title')}
      subtitle={orderId ? undefined : t('history.support.accountHint')}
      onBack={() => navigation.goBack()}
      footer={
        <Button
          label={t('common.actions.send')}
          isLoading={isLoading}
          onPress={() => void submitRequest()}
        />
      }
    >
      {orderId !== undefined && !isShortScreen && <OrderReferenceCard orderId={orderId} />}
      {orderId !== undefined && (
        <Column role="radiogroup" aria-label={t('history.support.topic')}>
          {SUPPORT_TOPICS.map((topic) => (
            <RadioRow
              key={topic}
              icon={TOPIC_ICONS[topic]}
              title={t(`history.support.topics.${topic}.title`)}
              isSelected={topic === topicField.value}
              onPress={() => topicField.onChange(topic)}
            />
          ))}
        </Column>
      )}
      <FormTextField
        control={control}
        name="message"
        label={t('history.support.message')}
        placeholder={
          orderId
            ? t(`history.support.topics.${topicField.value}.placeholder`)
            : t('history.support.accountPlaceholder')
        }
        errorMessage={t('history.support.messageError')}
        maxLength={MAX_SUPPORT_MESSAGE_LENGTH}
        multiline
        hasCounter
      />
      <DiscardSheet {...discardPrompt} title={t('history.support.discardTitle')} />
    </Screen>
  );
}
