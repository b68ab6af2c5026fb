import { type Coordinates, coordinatesSchema } from '@mobility/domain';
import { type ArkErrors, type } from 'arktype';
import type { Context } from 'koa';
import { ApiError } from '../api-error.ts';

const MAX_ERROR_MESSAGE_LENGTH = 500;

type Schema<Output> = (input: unknown) => Output | ArkErrors;

const idParameterSchema = type({ id: type('string.uuid').to('string.lower') });

const coordinatesQuerySchema = type({
  lat: 'string.numeric.parse',
  lng: 'string.numeric.parse',
}).pipe(({ lat, lng }) => ({ lat, lng }), coordinatesSchema);

/** Returns the schema's output, or throws `validation_failed` with the first invalid field. */
export function parseValue<Output>(input: unknown, schema: Schema<Output>): Output {
  const result = schema(input);
  if (result instanceof type.errors) {
    throw new ApiError('validation_failed', result.summary.slice(0, MAX_ERROR_MESSAGE_LENGTH), {
      field: result.issues[0]?.path.join('.'),
    });
  }
  return result;
}

export function parseBody<Output>(ctx: Pick<Context, 'request'>, schema: Schema<Output>): Output {
  return parseValue(ctx.request.body, schema);
}

export function parseQuery<Output>(ctx: Pick<Context, 'query'>, schema: Schema<Output>): Output {
  return parseValue({ ...ctx.query }, schema);
}

export function parseCoordinatesQuery(ctx: Pick<Context, 'query'>): Coordinates {
  return parseQuery(ctx, coordinatesQuerySchema);
}

/** Returns the UUID in the `:id` path parameter. */
export function parseId(ctx: { params: Record<string, string> }): string {
  return parseValue({ ...ctx.params }, idParameterSchema).id;
}
