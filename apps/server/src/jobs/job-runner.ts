import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { clamp, Mutex } from 'es-toolkit';
import type { ServerContext } from '../server-context.ts';

/** Prevents a busy loop on due work that another instance has locked. */
const MIN_DELAY_MS = 10;

/** Every instance runs every job, so `run` must tolerate concurrent instances. */
export interface Job {
  /** The time from the end of one run to the start of the next. */
  intervalMs: number;
  /** Can resolve to the time of its next work, to run again before the interval ends. */
  run: (context: ServerContext) => Promise<Date | null> | Promise<void>;
}

interface JobRunner {
  runJobs: () => Promise<void>;
  stop: () => Promise<void>;
}

/** Repeats one job. Its runs never overlap. */
class JobLoop {
  readonly #context: ServerContext;
  readonly #job: Job;
  readonly #mutex = new Mutex();
  #timer: NodeJS.Timeout | undefined;
  #isStopped = false;

  constructor(context: ServerContext, job: Job) {
    this.#context = context;
    this.#job = job;
    this.#scheduleRun(job.intervalMs);
  }

  async runJob(): Promise<void> {
    const { clock, errorReporter } = this.#context;
    const { run, intervalMs } = this.#job;
    await this.#mutex.acquire();
    try {
      const dueAt = await run(this.#context);
      this.#scheduleRun(dueAt ? differenceInMilliseconds(dueAt, clock.getTime()) : intervalMs);
    } catch (error) {
      errorReporter.reportError(error, { operation: run.name });
      this.#scheduleRun(intervalMs);
    } finally {
      this.#mutex.release();
    }
  }

  /** Resolves when the run in progress has ended. */
  async stop(): Promise<void> {
    this.#isStopped = true;
    clearTimeout(this.#timer);
    await this.#mutex.acquire();
    this.#mutex.release();
  }

  #scheduleRun(delayMs: number): void {
    clearTimeout(this.#timer);
    if (!this.#isStopped) {
      const boundedDelayMs = clamp(delayMs, MIN_DELAY_MS, this.#job.intervalMs);
      this.#timer = setTimeout(() => void this.runJob(), boundedDelayMs);
    }
  }
}

export function startJobs(context: ServerContext, jobs: Job[]): JobRunner {
  const loops = jobs.map((job) => new JobLoop(context, job));
  return {
    async runJobs() {
      for (const loop of loops) {
        await loop.runJob();
      }
      await context.backgroundTasks.waitUntilIdle();
    },
    async stop() {
      await Promise.all(loops.map((loop) => loop.stop()));
    },
  };
}
