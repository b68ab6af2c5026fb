import { Mutex } from 'es-toolkit';
import type { ServerContext } from '../server-context.ts';

/** Every instance runs every job, so `run` must tolerate concurrent instances. */
export interface Job {
  intervalMs: number;
  run: (context: ServerContext) => Promise<void>;
}

interface JobRunner {
  runJobs: () => Promise<void>;
  stop: () => Promise<void>;
}

async function runJob(context: ServerContext, job: Job, mutex: Mutex): Promise<void> {
  await mutex.acquire();
  try {
    await job.run(context);
  } catch (error) {
    context.errorReporter.reportError(error, { operation: job.run.name });
  } finally {
    mutex.release();
  }
}

/** Runs each job at its interval. An interval that ends during the previous run is skipped. */
export function startJobs(context: ServerContext, jobs: Job[]): JobRunner {
  const schedules = jobs.map((job) => {
    const mutex = new Mutex();
    const timer = setInterval(() => {
      if (!mutex.isLocked) {
        void runJob(context, job, mutex);
      }
    }, job.intervalMs);
    return { job, mutex, timer };
  });

  return {
    async runJobs() {
      for (const { job, mutex } of schedules) {
        await runJob(context, job, mutex);
      }
    },
    async stop() {
      for (const { mutex, timer } of schedules) {
        clearInterval(timer);
        await mutex.acquire();
        mutex.release();
      }
    },
  };
}
