import type { Database } from './database/database.ts';
import type { BusMessage } from './realtime/event-bus.ts';
import type { ServerContext } from './server-context.ts';

type Effect = (context: ServerContext) => Promise<void> | void;

/** One database transaction. It has no providers, so no provider call can hold a lock. */
export interface UnitOfWork {
  db: Database;
  now: Date;
  /** Sends `message` if the transaction commits. */
  publish: (message: BusMessage) => void;
  /** Runs `effect` if the transaction commits. Its failure is reported and does not fail the work. */
  afterCommit: (effect: Effect) => void;
}

type Work<Result> = (unit: UnitOfWork) => Promise<Result>;

/** Resolves once the changes of `run` are committed. */
type CommitScope<Result> = (run: (db: Database) => Promise<Result>) => Promise<Result>;

async function runUnitOfWork<Result>(
  context: ServerContext,
  work: Work<Result>,
  runAndCommit: CommitScope<Result>,
): Promise<Result> {
  const messages: BusMessage[] = [];
  const effects: Effect[] = [];
  const result = await runAndCommit((db) =>
    work({
      db,
      now: context.clock.getTime(),
      publish: (message) => messages.push(message),
      afterCommit: (effect) => effects.push(effect),
    }),
  );

  context.eventBus.publish(messages);
  for (const effect of effects) {
    try {
      await effect(context);
    } catch (error) {
      context.errorReporter.reportError(error, { operation: 'afterCommit' });
    }
  }
  return result;
}

export function runInTransaction<Result>(
  context: ServerContext,
  work: Work<Result>,
): Promise<Result> {
  return runUnitOfWork(context, work, (run) => context.db.transaction().execute(run));
}

/** For work that executes one statement, which is atomic without the round trips of BEGIN and COMMIT. */
export function runWithAutocommit<Result>(
  context: ServerContext,
  work: Work<Result>,
): Promise<Result> {
  return runUnitOfWork(context, work, (run) => run(context.db));
}
