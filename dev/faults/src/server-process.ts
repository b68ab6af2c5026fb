import { type ChildProcess, fork } from 'node:child_process';

/** One server instance, which restarts after every exit as under a process manager. */
export class ServerProcess {
  /** Null while the instance is not listening. */
  url: string | null = null;
  /** Counts the exits of a listening instance that `kill` did not cause. */
  crashCount = 0;
  readonly #entryPoint: URL;
  readonly #environment: NodeJS.ProcessEnv;
  #child: ChildProcess;

  /** `entryPoint` sends its URL to the parent process when it listens. */
  constructor(entryPoint: URL, variables: Record<string, string>) {
    this.#entryPoint = entryPoint;
    this.#environment = { ...process.env, ...variables };
    this.#child = this.#spawnChild();
  }

  get pid(): number | undefined {
    return this.#child.pid;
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
    return fork(this.#entryPoint, { env: this.#environment })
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
