import { type ChildProcess, fork } from 'node:child_process';

const ENTRY_POINT = new URL('./instance-main.ts', import.meta.url);

/** One server instance, which restarts after every exit as under a process manager. */
export class ServerProcess {
  /** Null while the instance is not listening. */
  url: string | null = null;
  /** Counts the exits of a listening instance that `kill` did not cause. */
  crashCount = 0;
  readonly #environment: NodeJS.ProcessEnv;
  #child: ChildProcess;

  constructor(databaseUrl: string, epochMs: number) {
    this.#environment = {
      ...process.env,
      DATABASE_URL: databaseUrl,
      CLOCK_EPOCH_MS: String(epochMs),
    };
    this.#child = this.#spawnChild();
  }

  kill(): void {
    this.url = null;
    this.#child.kill('SIGKILL');
  }

  stop(): void {
    this.#child.removeAllListeners();
    this.kill();
  }

  #spawnChild(): ChildProcess {
    return fork(ENTRY_POINT, { env: this.#environment })
      .once('message', (url: string) => {
        this.url = url;
      })
      .once('exit', () => {
        if (this.url) {
          this.crashCount += 1;
        }
        this.url = null;
        this.#child = this.#spawnChild();
      });
  }
}
