import { DatabaseConnectionError } from '../src/database/database-errors.ts';
import { startTestRun } from './databases.ts';

/** The global setup of Vitest and Playwright. Both call the returned function as the teardown. */
export default async function setUpTestRun() {
  // Temporary databases need not survive a crash, so commits do not wait for the disk.
  process.env.PGOPTIONS ??= '-c synchronous_commit=off';
  try {
    return await startTestRun();
  } catch (error) {
    if (error instanceof DatabaseConnectionError) {
      console.error(error.message);
      process.exit(1);
    }
    throw error;
  }
}
