import type { Order } from '@mobility/domain';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Shield from 'lucide-react-native/icons/shield';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhoneCall } from '../../../common/orders/use-phone-call.ts';
import { Button } from '../../../ui/button.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { ModalSheet } from '../../../ui/modal-sheet.tsx';
import { useSheet } from '../../../ui/use-sheet.ts';
import { EmergencyDetails } from './emergency-details.tsx';

const EMERGENCY_SERVICES = [
  { name: 'police', phoneNumber: '102', icon: Siren },
  { name: 'ambulance', phoneNumber: '103', icon: Ambulance },
] as const;

export function SafetyButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const callPhone = usePhoneCall();
  const sheet = useSheet();
  return (
    <>
      <IconButton
        icon={Shield}
        label={t('orders.safety.title')}
        variant="floating"
        color="accent"
        onPress={sheet.open}
      />
      <ModalSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('orders.safety.title')}
        subtitle={t('orders.safety.subtitle')}
        gap="sm"
        footer={EMERGENCY_SERVICES.map(({ name, phoneNumber, icon }) => (
          <Button
            key={name}
            label={t(`orders.safety.${name}`, { phoneNumber })}
            icon={icon}
            variant="destructive"
            onPress={() => callPhone(phoneNumber)}
          />
        ))}
      >
        <EmergencyDetails order={order} />
      </ModalSheet>
    </>
  );
}
