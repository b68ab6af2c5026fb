import type { Language } from '@mobility/domain';

export interface CodeMessage {
  /** Eight local digits. */
  phone: string;
  code: string;
  language: Language;
}

export interface CodeSender {
  /** Rejects if the provider does not accept the message. */
  sendCode(message: CodeMessage): Promise<void>;
}
