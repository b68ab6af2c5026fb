import { DatabaseError } from 'pg';
import { formatFields } from '../format-fields.ts';
import { ProviderError } from '../provider-error.ts';

const MAX_CAUSE_DEPTH = 3;
const REDACTED = '[redacted]';

/** From the first quotation mark to the last, because a quoted value can contain others. */
const QUOTED_TEXT_PATTERN = /["'`].*["'`]/s;
const SURROUNDING_PUNCTUATION_PATTERN = /^[([]|[)\]]?[.,:;]?$/g;
const STACK_FRAME_PATTERN = /^ +at .+$/gm;

/** A phone number, code, coordinate, token, URL, mail address or Cyrillic word matches none. */
const SAFE_WORD_PATTERNS = [
  // `terminated`, `order.driverId`, `state=in_progress`
  /^[a-z_-]{1,20}(?:[.=][a-z_-]{1,20})*$/i,
  // `attemptCount=3`
  /^[a-z]+=\d{1,3}$/i,
  // `orderId=` and a UUID
  /^[a-zA-Z]+Id=[\da-f-]{36}$/,
];

function redactWord(word: string): string {
  const bareWord = word.replace(SURROUNDING_PUNCTUATION_PATTERN, '');
  return SAFE_WORD_PATTERNS.some((pattern) => pattern.test(bareWord)) ? word : REDACTED;
}

function getSafeMessage(error: NodeJS.ErrnoException): string {
  if (error instanceof ProviderError) {
    return error.message;
  }
  if (error instanceof DatabaseError) {
    // `message`, `detail` and `where` quote row values.
    const { code, table, column, constraint, routine } = error;
    return `PostgreSQL error: ${formatFields({ code, table, column, constraint, routine })}`;
  }
  const message = error.message.replace(QUOTED_TEXT_PATTERN, REDACTED).replace(/\S+/g, redactWord);
  const code = /^[A-Z_]+$/.exec(String(error.code))?.[0];
  return `${message} ${formatFields({ code })}`.trim();
}

function getStackFrames({ stack = '', message }: Error): string[] {
  return stack.replace(message, '').match(STACK_FRAME_PATTERN) ?? [];
}

/**
 * Returns a copy of `error` for logs and Sentry. It has the name, the stack frames, the causes and
 * a message without request values, and no other property of the original.
 */
export function sanitizeError(error: unknown, causeDepth = 0): Error {
  if (!(error instanceof Error)) {
    return new Error(`Thrown value is not an Error: type=${typeof error}`);
  }
  const sanitizedError = new Error(getSafeMessage(error));
  // pg names its errors `error`.
  sanitizedError.name = error instanceof DatabaseError ? 'DatabaseError' : error.name;
  sanitizedError.stack = [String(sanitizedError), ...getStackFrames(error)].join('\n');
  if (error.cause !== undefined && causeDepth < MAX_CAUSE_DEPTH) {
    sanitizedError.cause = sanitizeError(error.cause, causeDepth + 1);
  }
  return sanitizedError;
}
