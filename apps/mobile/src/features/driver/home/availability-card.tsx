import type { Driver } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { match } from 'ts-pattern';
import { useAdapters } from '../../../adapters/adapters.ts';
import { useWriteErrorToast } from '../../../api/use-write-error-toast.ts';
import { selectLocationPermission } from '../../../common/location/location-slice.ts';
import { selectIsOnline } from '../../../state/connection-slice.ts';
import { selectActiveDriverOrder } from '../../../state/orders-slice.ts';
import { Card } from '../../../ui/card.tsx';
import { SwitchRow } from '../../../ui/switch-row.tsx';
import { useSetAvailabilityMutation } from '../driver-endpoints.ts';

const APPEARANCES = {
  available: { tone: 'success', title: 'online', hint: 'onlineHint' },
  busy: { tone: 'success', title: 'online', hint: 'busyHint' },
  unreachable: { tone: 'warning', title: 'online', hint: 'pausedHint' },
  offline: { tone: 'accent', title: 'offline', hint: 'offlineHint' },
} as const;

export function AvailabilityCard({ driver }: { driver: Driver }): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useAdapters();
  const showWriteError = useWriteErrorToast();
  const [setAvailability, request] = useSetAvailabilityMutation();
  const hasOrder = useSelector(selectActiveDriverOrder) !== undefined;
  const isConnected = useSelector(selectIsOnline);
  const isLocationDenied = useSelector(selectLocationPermission) === 'denied';
  const canReceiveOffers = isConnected && !isLocationDenied;
  const isOn = request.isLoading ? request.originalArgs === true : driver.online;
  const { tone, title, hint } = match({ isOn, canReceiveOffers, hasOrder })
    .with({ isOn: false }, () => APPEARANCES.offline)
    .with({ canReceiveOffers: false }, () => APPEARANCES.unreachable)
    .with({ hasOrder: true }, () => APPEARANCES.busy)
    .otherwise(() => APPEARANCES.available);

  function changeAvailability(online: boolean): void {
    feedback.playHaptic('selection');
    setAvailability(online).unwrap().catch(showWriteError);
  }

  return (
    <Card tone={tone} paddingY="xs">
      <SwitchRow
        aria-label={t('driver.home.availability')}
        title={t(`driver.home.${title}`)}
        subtitle={t(`driver.home.${hint}`)}
        activeColor="success"
        isOn={isOn}
        isDisabled={request.isLoading || (!isOn && !canReceiveOffers)}
        onChange={changeAvailability}
      />
    </Card>
  );
}
