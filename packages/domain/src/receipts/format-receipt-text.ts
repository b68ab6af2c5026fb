import { compact } from 'es-toolkit';
import type { Language } from '../users/user.ts';
import type { Receipt, ReceiptRow } from './present-receipt.ts';
import { RECEIPT_TEXTS } from './receipt-texts.ts';

function formatRows(rows: ReceiptRow[]): string {
  return rows.map(({ label, value }) => `${label}: ${value}`).join('\n');
}

/** Returns `receipt` as plain text, for sharing and for the text part of a mail. */
export function formatReceiptText(receipt: Receipt, language: Language): string {
  const text = RECEIPT_TEXTS[language];
  const totalRow = { label: text.total, value: receipt.total };
  const rewardRows = receipt.reward ? [{ label: text.reward, value: receipt.reward }] : [];

  return compact([
    `${text.title}: ${receipt.service}, ${receipt.endTime}`,
    formatRows(receipt.stopRows),
    formatRows(receipt.fareRows),
    formatRows([totalRow, ...receipt.paymentRows, ...rewardRows]),
    `${text.order}: ${receipt.orderId}`,
  ]).join('\n\n');
}
