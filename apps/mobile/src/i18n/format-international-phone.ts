import { COUNTRY_CALLING_CODE, formatPhone } from '@mobility/domain';

/** Returns `+976 9911 2233`. */
export function formatInternationalPhone(phone: string): string {
  return `${COUNTRY_CALLING_CODE} ${formatPhone(phone)}`;
}
