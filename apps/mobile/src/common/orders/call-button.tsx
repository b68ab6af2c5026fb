import { COUNTRY_CALLING_CODE } from '@mobility/domain';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/icon-button.tsx';
import { usePhoneCall } from './use-phone-call.ts';

/** `phone` is the eight local digits. */
export function CallButton({ label, phone }: { label: string; phone: string }): ReactElement {
  const callPhone = usePhoneCall();
  return (
    <IconButton
      icon={Phone}
      label={label}
      onPress={() => callPhone(COUNTRY_CALLING_CODE + phone)}
    />
  );
}
