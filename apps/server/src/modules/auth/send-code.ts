import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_RESEND_SECONDS, type CodeRequest, HOUR_MS } from '@mobility/domain';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { subSeconds } from 'date-fns/subSeconds';
import { ApiError } from '../../api-error.ts';
import { consumeRateLimit, RATE_LIMITS } from '../../rate-limits.ts';
import type { ServerContext } from '../../server-context.ts';
import { runInTransaction, type UnitOfWork } from '../../unit-of-work.ts';
import { hashSignInCode, hashWithSecret } from './hashing.ts';

const CODE_TTL_MINUTES = 5;

/** Replaces the previous code, unless that code is younger than the resend interval. */
async function storeCode(
  { db, now }: UnitOfWork,
  phoneHash: string,
  codeHash: string,
): Promise<void> {
  const values = {
    codeHash,
    attemptCount: 0,
    sentAt: now,
    expiresAt: addMinutes(now, CODE_TTL_MINUTES),
  };
  const storedCode = await db
    .insertInto('signInCodes')
    .values({ phoneHash, ...values })
    .onConflict((conflict) =>
      conflict
        .column('phoneHash')
        .doUpdateSet(values)
        .where('signInCodes.sentAt', '<=', subSeconds(now, CODE_RESEND_SECONDS)),
    )
    .returning('phoneHash')
    .executeTakeFirst();
  if (storedCode) {
    return;
  }

  const { sentAt } = await db
    .selectFrom('signInCodes')
    .select('sentAt')
    .where('phoneHash', '=', phoneHash)
    .executeTakeFirstOrThrow();
  throw new ApiError('rate_limited', `A code was sent less than ${CODE_RESEND_SECONDS} s ago`, {
    retryAfterSeconds: differenceInSeconds(addSeconds(sentAt, CODE_RESEND_SECONDS), now, {
      roundingMethod: 'ceil',
    }),
  });
}

export async function sendCode(
  context: ServerContext,
  { phone, language = 'mn' }: CodeRequest,
  clientAddress: string,
): Promise<void> {
  const { hashSecret, codeLimitPerAddress } = context.config;
  const addressLimit = {
    name: 'codesPerAddress',
    maxCount: codeLimitPerAddress,
    windowMs: HOUR_MS,
  };
  await consumeRateLimit(context, addressLimit, hashWithSecret(hashSecret, clientAddress));

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const phoneHash = hashWithSecret(hashSecret, phone);
  // One transaction, so that a refused request neither replaces the code nor counts as sent.
  await runInTransaction(context, async (unit) => {
    await storeCode(unit, phoneHash, hashSignInCode(hashSecret, phone, code));
    await consumeRateLimit(
      { db: unit.db, clock: context.clock },
      RATE_LIMITS.codesPerPhone,
      phoneHash,
    );
  });

  try {
    await context.codeSender.sendCode({ phone, code, language });
  } catch (error) {
    context.errorReporter.reportError(error, { operation: 'sendCode' });
    throw new ApiError('provider_unavailable', 'The SMS provider did not accept the message', {
      retryAfterSeconds: CODE_RESEND_SECONDS,
    });
  }
}
