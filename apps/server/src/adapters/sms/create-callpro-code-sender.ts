import type { Language } from '@mobility/domain';
import Joi from 'joi';
import { createProviderClient, type ProviderSettings } from '../create-provider-client.ts';
import type { CodeSender } from './code-sender.ts';

/** Each text fits one SMS segment, which holds 70 Cyrillic or 160 Latin characters. */
const TEXT_FORMATTERS: Record<Language, (code: string) => string> = {
  mn: (code) => `Mobility баталгаажуулах код: ${code}. Хэнд ч бүү хэлээрэй.`,
  en: (code) => `Your Mobility code is ${code}. Do not share it with anyone.`,
};

const sendResponseSchema = Joi.object<{ message_id: string | number }>({
  message_id: [Joi.string(), Joi.number()],
});

interface CallProSettings extends ProviderSettings {
  senderNumber: string;
}

export function createCallProCodeSender(settings: CallProSettings): CodeSender {
  const client = createProviderClient('callpro', settings);

  return {
    async sendCode({ phone, code, language }) {
      await client.requestJson('v1/sms/send', sendResponseSchema, {
        method: 'post',
        headers: { 'x-api-key': settings.apiKey },
        json: { from: settings.senderNumber, to: phone, text: TEXT_FORMATTERS[language](code) },
      });
    },
  };
}
