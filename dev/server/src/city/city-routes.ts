import type { Router } from '@koa/router';
import { MAX_ZOOM, MIN_ZOOM, TILE_SIZE_PIXELS } from '@mobility/dev-city-map';
import { languageSchema } from '@mobility/domain';
import { type Clock, parseQuery } from '@mobility/server';
import { type } from 'arktype';
import type { City } from './load-city.ts';
import { renderScene } from './scene/render-scene.ts';
import { renderTraffic } from './scene/render-traffic.ts';

const MAX_FRAME_SIZE_PIXELS = 8192;
/** The width of the world at `MAX_ZOOM`. */
const MAX_OFFSET_PIXELS = TILE_SIZE_PIXELS * 2 ** MAX_ZOOM;

const numberSchema = type('string.numeric.parse');
const sizeSchema = numberSchema.to(`0 < number <= ${MAX_FRAME_SIZE_PIXELS}`);
const offsetSchema = numberSchema.to(
  type.number.atLeast(-MAX_OFFSET_PIXELS).atMost(MAX_OFFSET_PIXELS),
);
const frameSchema = type({
  '+': 'delete',
  zoom: numberSchema.to(`${MIN_ZOOM} <= number <= ${MAX_ZOOM}`),
  left: offsetSchema,
  top: offsetSchema,
  width: sizeSchema,
  height: sizeSchema,
});
const sceneQuerySchema = frameSchema.merge({ '+': 'delete', language: languageSchema });

/** Serves the development app's map. The routes need no session, because the data is public. */
export function registerCityRoutes(router: Router, city: City, clock: Clock): void {
  router.get('/city/scene', (ctx) => {
    const { language, ...frame } = parseQuery(ctx, sceneQuerySchema);
    ctx.body = renderScene(city.mapData, frame, language);
  });

  router.get('/city/traffic', (ctx) => {
    const frame = parseQuery(ctx, frameSchema);
    ctx.body = renderTraffic(city.mapData, frame, clock.getTime());
  });
}
