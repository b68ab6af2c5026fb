import { formatPhone } from '@mobility/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { selectUser } from '../../../state/session-slice.ts';
import { Button } from '../../../ui/button.tsx';
import { Column } from '../../../ui/column.tsx';
import { Heading } from '../../../ui/heading.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { SuccessMark } from '../../../ui/success-mark.tsx';
import { SupportForm } from './support-form.tsx';

export function SupportScreen({ navigation, route }: ScreenProps<'Support'>): ReactElement {
  const { t } = useTranslation();
  const phone = useSelector(selectUser)?.phone ?? '';
  const [isSent, setIsSent] = useState(false);
  if (!isSent) {
    return <SupportForm orderId={route.params.orderId} onSent={() => setIsSent(true)} />;
  }

  return (
    <Screen
      footer={<Button label={t('common.actions.done')} onPress={() => navigation.goBack()} />}
    >
      <Column flex={1} justify="center" gap="xl" paddingX="lg">
        <SuccessMark />
        <Heading
          variant="title"
          align="center"
          title={t('history.support.sentTitle')}
          subtitle={t('history.support.sentMessage', { phone: formatPhone(phone) })}
        />
      </Column>
    </Screen>
  );
}
