import type { Service } from '@mobility/domain';
import type { ReactElement, ReactNode } from 'react';
import { DiscardSheet } from '../../../navigation/discard-sheet.tsx';
import { BookButton } from './book-button.tsx';
import { FormLayout } from './form-layout.tsx';
import { PriceStatus, type PriceStatusProps } from './price-status.tsx';

interface BookingFormScreenProps extends PriceStatusProps {
  service: Service;
  submitLabel: string;
  onSubmit: () => void;
  children: ReactNode;
}

/** A service's fields above its price, payment method and Book button. */
export function BookingFormScreen({
  service,
  booking,
  hint,
  submitLabel,
  onSubmit,
  children,
}: BookingFormScreenProps): ReactElement {
  return (
    <FormLayout
      service={service}
      footer={
        <>
          <PriceStatus booking={booking} hint={hint} />
          <BookButton booking={booking} label={submitLabel} onPress={onSubmit} />
        </>
      }
    >
      {children}
      <DiscardSheet {...booking.discardPrompt} />
    </FormLayout>
  );
}
