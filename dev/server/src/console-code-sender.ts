import { formatPhone } from '@mobility/domain';
import type { CodeMessage } from '@mobility/server';
import { FakeCodeSender } from '@mobility/server/test';

/** Prints each code instead of sending an SMS. */
export class ConsoleCodeSender extends FakeCodeSender {
  /** False while the server signs its own drivers in. */
  isPrinting = false;

  override sendCode(message: CodeMessage): Promise<void> {
    if (this.isPrinting) {
      console.log(`Sign-in code for ${formatPhone(message.phone)}: ${message.code}`);
    }
    return super.sendCode(message);
  }
}
