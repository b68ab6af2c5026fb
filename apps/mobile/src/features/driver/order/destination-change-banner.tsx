import type { Address } from '@mobility/domain';
import { isEqual } from 'es-toolkit';
import Route from 'lucide-react-native/icons/route';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../adapters/adapters.ts';
import { formatAddress } from '../../../i18n/format-address.ts';
import { Banner } from '../../../ui/banner.tsx';

/** Stays until the driver dismisses it, because the driver may be in a navigation app. */
export function DestinationChangeBanner({
  dropoff,
}: {
  dropoff: Address | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const { feedback } = useAdapters();
  const [acknowledgedDropoff, setAcknowledgedDropoff] = useState(dropoff);
  const hasChanged = !isEqual(dropoff, acknowledgedDropoff);

  useEffect(() => {
    if (hasChanged) {
      feedback.playHaptic('warning');
    }
  }, [feedback, hasChanged]);

  if (!hasChanged) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={Route}
      title={t('driver.order.destinationChanged')}
      message={formatAddress(t, dropoff)}
      onDismiss={() => setAcknowledgedDropoff(dropoff)}
    />
  );
}
