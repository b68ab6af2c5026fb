export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
}

export interface MailSender {
  /** Rejects if the mail server does not accept the message. */
  sendMail(mail: Mail): Promise<void>;
}
