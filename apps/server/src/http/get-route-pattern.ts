import type { RouterContext } from '@koa/router';

/** Returns a pattern such as `/orders/:id`, also if authentication ended the request before its route. */
export function getRoutePattern({
  matched,
  method,
}: Pick<RouterContext, 'matched' | 'method'>): string {
  return String(matched?.find((layer) => layer.methods.includes(method))?.path ?? 'unmatched');
}
