import { formatPhone, normalizePhone } from '@mobility/domain';

/** Groups typed or pasted digits. Other text stays as it is, so that the user sees the mistake. */
export function formatPhoneInput(text: string): string {
  const phone = normalizePhone(text);
  return /^\d{0,8}$/.test(phone) ? formatPhone(phone) : text;
}
