import { omitBy } from 'es-toolkit';
import { type Environment, environmentSchema } from './environment-schema.ts';

/** Its message names every missing or invalid setting, one per line, and no value. */
export class ConfigurationError extends Error {
  constructor(problems: string[]) {
    super(['Invalid configuration (see docs/deployment.md):', ...problems].join('\n  '));
  }
}

/** An empty variable counts as unset. Throws a `ConfigurationError`. */
export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const result = environmentSchema.validate(
    omitBy(variables, (value) => value === ''),
    { abortEarly: false, stripUnknown: true, errors: { wrap: { label: false } } },
  );
  if (result.error) {
    throw new ConfigurationError(result.error.details.map(({ message }) => message));
  }
  return result.value;
}
