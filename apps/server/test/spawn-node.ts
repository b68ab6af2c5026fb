import { spawn } from 'node:child_process';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The compile cache saves a third of the start-up time of every process after the first. */
const NODE_COMPILE_CACHE = join(tmpdir(), 'node-compile-cache');

/** Starts Node.js with `variables` instead of the environment of the test. */
export function spawnNode(nodeArguments: string[], variables: NodeJS.ProcessEnv) {
  return spawn(process.execPath, nodeArguments, { env: { NODE_COMPILE_CACHE, ...variables } });
}
