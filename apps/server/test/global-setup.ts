import { DatabaseConnectionError } from '../src/database/database-errors.ts';
import { startTestRun } from './databases.ts';

/** The global setup of Vitest and Playwright. Both call the returned function as the teardown. */
export default async function setUpTestRun() {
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
