import { resolve } from 'node:path';
import { parseValue } from '@mobility/server';
import { type } from 'arktype';
import { omitBy } from 'es-toolkit';

const portSchema = type('string.integer.parse').to('1 <= number <= 65535');

const environmentSchema = type({
  HOST: "string = '127.0.0.1'",
  PORT: portSchema.default('3000'),
  PREVIEW_PORT: portSchema.default('8081'),
  OPERATOR_TOKEN: "string > 0 = 'development-operator-token'",
  SIMULATED_DRIVER_COUNT: type('string.integer.parse').to('0 <= number <= 1000').default('16'),
  // npm runs a script in the repository root, and INIT_CWD is the caller's working directory.
  'CITY_DATA_DIRECTORY?': type('string > 0').pipe((path) =>
    resolve(process.env.INIT_CWD ?? '', path),
  ),
});

export type Settings = typeof environmentSchema.infer;

/** An empty variable counts as unset. An empty HOST would otherwise listen on every interface. */
export function readSettings(): Settings {
  return parseValue(
    omitBy(process.env, (value) => value === ''),
    environmentSchema,
  );
}
