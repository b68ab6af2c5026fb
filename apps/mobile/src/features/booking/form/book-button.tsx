import type { ReactElement } from 'react';
import { Button } from '../../../ui/button.tsx';
import type { Booking } from '../use-booking.ts';

interface BookButtonProps {
  booking: Booking;
  label: string;
  onPress: () => void;
  flex?: number;
}

export function BookButton({ booking, ...buttonProps }: BookButtonProps): ReactElement {
  return (
    <Button {...buttonProps} isDisabled={!booking.canSubmit} isLoading={booking.isSubmitting} />
  );
}
