import { MINUTE_MS } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import type { PlacePurpose } from '../../../navigation/routes.ts';
import { selectBookingDraft } from '../../../state/booking-draft-slice.ts';
import { useServerTime } from '../../../state/use-server-time.ts';
import { Text } from '../../../ui/text.tsx';
import { formatPurposeTitle } from '../place-purpose.ts';

export function PlaceSearchTitle({ purpose }: { purpose: PlacePurpose }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const now = useServerTime(MINUTE_MS);
  const { scheduledAt } = useSelector(selectBookingDraft);
  const isTrip = purpose.type === 'trip';
  return (
    <Text role="heading" variant="section" numberOfLines={1}>
      {isTrip ? t(`common.services.${purpose.service}`) : formatPurposeTitle(t, purpose)}
      {isTrip && scheduledAt && ` · ${formatDateTime(scheduledAt, now)}`}
    </Text>
  );
}
