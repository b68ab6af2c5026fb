import { resolve } from 'node:path';
import { parseValue } from '@mobility/server';
import { type } from 'arktype';

const portSchema = type('string.integer.parse').to('1 <= number <= 65535');

const environmentSchema = type({
  HOST: "string = '127.0.0.1'",
  PORT: portSchema.default('3000'),
  PREVIEW_PORT: portSchema.default('8081'),
  OPERATOR_TOKEN: "string > 0 = 'development-operator-token'",
  SIMULATED_DRIVER_COUNT: type('string.integer.parse').to('0 <= number <= 1000').default('16'),
  // npm runs a script in the repository root, and INIT_CWD is the directory of the person's shell.
  'CITY_DATA_DIRECTORY?': type('string > 0').pipe((path) =>
    resolve(process.env.INIT_CWD ?? '', path),
  ),
});

export type Settings = typeof environmentSchema.infer;

export function readSettings(): Settings {
  return parseValue({ ...process.env }, environmentSchema);
}
