import { type } from 'arktype';
import { createLineSchema, removeInvisibleMarks } from '../input/text.ts';
import { type PaymentMethod, paymentMethodSchema } from '../pricing/payment.ts';

export const MAX_NAME_LENGTH = 60;

export const LANGUAGES = ['mn', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
export type LocalizedText = Record<Language, string>;

export const languageSchema = type.enumerated(...LANGUAGES);
export const nameSchema = createLineSchema({ minLength: 1, maxLength: MAX_NAME_LENGTH });
export const emailSchema = type('string').pipe(
  (input) => removeInvisibleMarks(input).trim(),
  type('string.email <= 254'),
);

/** `GET /profile` */
export interface User {
  id: string;
  /** Eight local digits. */
  phone: string;
  /** Empty until `isProfileComplete`. */
  name: string;
  email: string | null;
  language: Language;
  /** `driver` after a driver registration, in any status. Every account can book. */
  role: 'customer' | 'driver';
  bonusBalance: number;
  defaultPayment: PaymentMethod;
  notificationsEnabled: boolean;
  isProfileComplete: boolean;
  /** Whether this account received the bonus. False for a number that had it before. */
  signupBonusGranted: boolean;
  createdAt: string;
}

/** `POST /profile/complete` */
export const completeProfileSchema = type({ name: nameSchema, language: languageSchema });
export type CompleteProfileRequest = typeof completeProfileSchema.infer;

/** `PATCH /profile` returns the User. */
export const updateProfileSchema = type({
  '+': 'delete',
  'name?': nameSchema,
  'email?': emailSchema.or('null'),
  'language?': languageSchema,
  'defaultPayment?': paymentMethodSchema,
  'notificationsEnabled?': 'boolean',
});
export type UpdateProfileRequest = typeof updateProfileSchema.infer;

/** `PUT /users/:id/pushToken` */
export const pushTokenSchema = type({ token: createLineSchema({ minLength: 1, maxLength: 200 }) });
