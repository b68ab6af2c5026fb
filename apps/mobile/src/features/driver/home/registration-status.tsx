import type { Driver } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { modeChosen } from '../../../state/session-slice.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { Card } from '../../../ui/card.tsx';
import { Heading } from '../../../ui/heading.tsx';
import { Illustration } from '../../../ui/illustration.tsx';
import { Row } from '../../../ui/row.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { useIsShortScreen } from '../../../ui/use-is-short-screen.ts';
import { usePullToRefresh } from '../../../ui/use-pull-to-refresh.ts';
import { MenuButton } from '../../menu/menu-button.tsx';
import { useGetDriverQuery } from '../driver-endpoints.ts';
import { PastWorkRows } from './past-work-rows.tsx';
import { ReviewSteps } from './review-steps.tsx';

const STATUS_ILLUSTRATIONS = {
  pending: 'driverHire',
  rejected: 'noResults',
  suspended: 'error',
} as const;

/** The home screen of a driver who is not approved. Renders nothing for an approved one. */
export function RegistrationStatus({ driver }: { driver: Driver }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  const isShortScreen = useIsShortScreen();
  const pullToRefresh = usePullToRefresh(useGetDriverQuery().refetch);
  const { status, reason } = driver;
  if (status === 'approved') {
    return null;
  }

  const isPending = status === 'pending';
  const footer = (
    <>
      {status === 'rejected' && (
        <Button
          label={t('driverAccount.status.resubmit')}
          onPress={() => navigation.navigate('DriverRegistration')}
        />
      )}
      {status === 'suspended' && (
        <Button
          label={t('history.support.contactOffice')}
          onPress={() => navigation.navigate('Support', {})}
        />
      )}
      <Button
        label={t('driverAccount.status.bookMeanwhile')}
        variant="secondary"
        onPress={() => dispatch(modeChosen('customer'))}
      />
    </>
  );

  return (
    <Screen
      {...pullToRefresh}
      gap="lg"
      footer={footer}
      headerContent={
        <Row paddingX="md" paddingY="sm">
          <MenuButton />
        </Row>
      }
    >
      <Card
        tone={isPending ? 'accent' : 'neutral'}
        align="center"
        paddingY={isPending ? 'xl' : 'md'}
      >
        <Illustration name={STATUS_ILLUSTRATIONS[status]} width={isShortScreen ? 176 : 232} />
      </Card>
      <Heading
        variant="title"
        title={t(`driverAccount.status.${status}.title`)}
        subtitle={t(`driverAccount.status.${status}.message`)}
      />
      {isPending && <ReviewSteps driver={driver} />}
      {!isPending && Boolean(reason) && (
        <Banner tone="danger" title={t('driverAccount.status.reason')} message={reason} />
      )}
      {status === 'suspended' && <PastWorkRows />}
    </Screen>
  );
}
