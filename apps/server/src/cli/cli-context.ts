import { randomUUID } from 'node:crypto';
import type { Command } from 'commander';
import { OperatorClient } from './operator-client.ts';
import { formatJson } from './terminal-text.ts';

interface GlobalOptions {
  serverUrl: string;
  json?: boolean;
  idempotencyKey?: string;
}

/** Its functions read the global options, so they are valid only inside a command's action. */
export interface CliContext {
  createClient: () => OperatorClient;
  /** Prints `result` with --json, and otherwise `text`. */
  printResult: (result: object, text: string) => void;
}

export function createCliContext(program: Command): CliContext {
  return {
    createClient() {
      const { serverUrl, idempotencyKey = randomUUID() } = program.opts<GlobalOptions>();
      const token = process.env.OPERATOR_TOKEN;
      if (!token) {
        throw new Error("OPERATOR_TOKEN is not set. Set it to the value of the server's setting.");
      }
      if (!/^https?:$/.test(URL.parse(serverUrl)?.protocol ?? '')) {
        throw new Error(`The server URL must start with http:// or https:// (was "${serverUrl}")`);
      }
      return new OperatorClient({ serverUrl, token, idempotencyKey });
    },
    printResult(result, text) {
      console.log(program.opts<GlobalOptions>().json ? formatJson(result) : text);
    },
  };
}
