import { join } from 'node:path';
import { Eta } from 'eta';
import type { UserRow } from '../../database/tables/account-tables.ts';
import type { OrderRow } from '../../database/tables/order-tables.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { enqueueMail } from '../notifications/mail-outbox.ts';
import { presentReceipt } from './present-receipt.ts';
import { RECEIPT_TEXTS } from './receipt-texts.ts';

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
  const text = RECEIPT_TEXTS[language];
  const receipt = presentReceipt(completedOrder, language);
  await enqueueMail(unit, id, {
    to: email,
    subject: `${text.title}: ${receipt.service}, ${receipt.endTime}`,
    text: eta.render('receipt-text', { text, receipt }),
    html: eta.render('receipt-html', { text, receipt, language }),
  });
}
