import { type } from 'arktype';
import { phoneSchema } from '../input/phone.ts';
import { removeSeparators } from '../input/text.ts';
import { languageSchema, type User } from './user.ts';

export const CODE_LENGTH = 6;
export const CODE_RESEND_SECONDS = 60;

/** `POST /auth/code` returns `{resendAfterSeconds}`. */
export const requestCodeSchema = type({ phone: phoneSchema, 'language?': languageSchema });
export type CodeRequest = typeof requestCodeSchema.infer;

/** `POST /auth/verify`. `POST /auth/sign-out` ends the session. */
export const verifyCodeSchema = type({
  phone: phoneSchema,
  code: type('string').pipe(removeSeparators, type('string.digits').exactlyLength(CODE_LENGTH)),
});
export type VerifyCodeRequest = typeof verifyCodeSchema.infer;

export interface SignInResult {
  token: string;
  user: User;
}
