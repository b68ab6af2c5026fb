import { join } from 'node:path';
import { formatReceiptText, type Language, presentReceipt, RECEIPT_TEXTS } from '@mobility/domain';
import { Eta } from 'eta';
import type { UserRow } from '../../database/tables/account-tables.ts';
import type { OrderRow } from '../../database/tables/order-tables.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { enqueueMail } from '../notifications/mail-outbox.ts';

const MAIL_TEXTS: Record<Language, { thanks: string; footer: string }> = {
  en: {
    thanks: 'Thank you for choosing Mobility.',
    footer: 'To stop receiving receipts, remove your email address in Settings.',
  },
  mn: {
    thanks: 'Биднээр үйлчлүүлсэнд баярлалаа.',
    footer: 'Баримт авахаа болих бол Тохиргоо хэсгээс и-мэйл хаягаа устгаарай.',
  },
};

const eta = new Eta({ views: join(import.meta.dirname, 'templates'), cache: true });

/** Does nothing for a customer without an email address. */
export async function enqueueReceipt(
  unit: UnitOfWork,
  completedOrder: OrderRow,
  { id, email, language }: UserRow,
): Promise<void> {
  if (!email) {
    return;
  }
  const text = { ...RECEIPT_TEXTS[language], ...MAIL_TEXTS[language] };
  const receipt = presentReceipt({ ...completedOrder, ...completedOrder.selection }, language);
  await enqueueMail(unit, id, {
    to: email,
    subject: `${text.title}: ${receipt.service}, ${receipt.endTime}`,
    text: [formatReceiptText(receipt, language), text.thanks, text.footer].join('\n\n'),
    html: eta.render('receipt-html', { text, receipt, language }),
  });
}
