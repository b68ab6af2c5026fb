import type Router from '@koa/router';
import { MAX_ZOOM, MIN_ZOOM } from '@mobility/dev-city-map';
import { ERROR_STATUSES, languageSchema } from '@mobility/domain';
import type { Clock } from '@mobility/server';
import { type } from 'arktype';
import type { City } from './load-city.ts';
import { renderScene } from './scene/render-scene.ts';
import { renderTraffic } from './scene/render-traffic.ts';

const MAX_FRAME_SIZE_PIXELS = 8192;

const numberSchema = type('string.numeric.parse');
const sizeSchema = numberSchema.to(`0 < number <= ${MAX_FRAME_SIZE_PIXELS}`);
const frameSchema = type({
  '+': 'delete',
  zoom: numberSchema.to(`${MIN_ZOOM} <= number <= ${MAX_ZOOM}`),
  left: numberSchema,
  top: numberSchema,
  width: sizeSchema,
  height: sizeSchema,
});
const sceneQuerySchema = frameSchema.merge({ '+': 'delete', language: languageSchema });

function rejectQuery(response: { status: number; body: unknown }, errors: type.errors): void {
  response.status = ERROR_STATUSES.validation_failed;
  response.body = { error: { code: 'validation_failed', message: errors.summary } };
}

/** Serves the development app's map. The routes need no session, because the data is public. */
export function registerCityRoutes(router: Router, city: City, clock: Clock): void {
  router.get('/city/scene', (context) => {
    const query = sceneQuerySchema({ ...context.query });
    if (query instanceof type.errors) {
      rejectQuery(context.response, query);
      return;
    }
    const { language, ...frame } = query;
    context.body = renderScene(city.mapData, frame, language);
  });

  router.get('/city/traffic', (context) => {
    const frame = frameSchema({ ...context.query });
    if (frame instanceof type.errors) {
      rejectQuery(context.response, frame);
      return;
    }
    context.body = renderTraffic(city.mapData, frame, clock.getTime());
  });
}
