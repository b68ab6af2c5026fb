import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
const FEATURE_NOT_SUPPORTED = '0A000';

/** SQLSTATE classes: connection failure, rollback, insufficient resources, operator intervention. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57|25P03|55000)/;

/** pg reports socket and pool failures as plain errors, which only their message identifies. */
const CONNECTION_FAILURE_PATTERN =
  /ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|Connection terminated|connection error|timeout exceeded when trying to connect/;

/** Returns the name of the unique constraint that `error` reports, if it reports one. */
export function getViolatedConstraint(error: unknown): string | undefined {
  return error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION
    ? error.constraint
    : undefined;
}

/** Returns whether a migration changed the result columns of a prepared statement. */
export function isStaleStatementError(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === FEATURE_NOT_SUPPORTED &&
    error.routine === 'RevalidateCachedQuery'
  );
}

/** A refused connection to a host with several addresses is an AggregateError without a message. */
function getFailureMessage(error: unknown): string {
  if (error instanceof AggregateError) {
    return getFailureMessage(error.errors[0]);
  }
  return error instanceof Error ? error.message : String(error);
}

/** Returns whether the same request can succeed when it is retried. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '') || isStaleStatementError(error);
  }
  return CONNECTION_FAILURE_PATTERN.test(getFailureMessage(error));
}

/** Its message is one line that tells a person what to set, without the password. */
export class DatabaseConnectionError extends Error {
  constructor(databaseUrl: string, cause: unknown) {
    const host = URL.parse(databaseUrl)?.host ?? 'an invalid address';
    super(
      `Cannot connect to PostgreSQL at ${host} (${getFailureMessage(cause)}). ` +
        'Start PostgreSQL 15 or later and set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
      { cause },
    );
  }
}
