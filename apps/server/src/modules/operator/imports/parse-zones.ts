import type { Coordinates } from '@mobility/domain';
import { isEqual } from 'es-toolkit';
import Joi from 'joi';
import { match, P } from 'ts-pattern';
import { ApiError } from '../../../api-error.ts';
import type { ZoneDefinition, ZonePolygon } from '../../catalog/replace-zones.ts';
import { assertInMongolia } from '../assert-in-mongolia.ts';
import { lineSchema } from '../field-schemas.ts';
import { validateInput } from '../validate-input.ts';
import { decodeUtf8 } from './decode-utf8.ts';

const MAX_POLYGON_COUNT = 5000;
const MIN_RING_POSITION_COUNT = 4;

/** In order of preference. Ulaanbaatar's GIS exports name a district in `duureg`. */
const NAME_PROPERTIES = ['name', 'Name', 'NAME', 'name_mn', 'name_en', 'duureg', 'district'];

type Ring = [lng: number, lat: number][];
type Rings = [boundary: Ring, ...holes: Ring[]];

interface Feature {
  properties?: Record<string, unknown> | null;
  geometry:
    { type: 'Polygon'; coordinates: Rings } | { type: 'MultiPolygon'; coordinates: Rings[] };
}

const degreesSchema = Joi.number().required();
/** Further elements, such as an altitude, are ignored. */
const positionSchema = Joi.array().ordered(degreesSchema, degreesSchema).items(Joi.any());
const ringSchema = Joi.array().items(positionSchema).min(MIN_RING_POSITION_COUNT);
const ringsSchema = Joi.array().items(ringSchema).min(1);

const featureSchema = Joi.object<Feature>({
  properties: Joi.object().allow(null),
  geometry: Joi.object({
    type: Joi.valid('Polygon', 'MultiPolygon').required(),
    coordinates: Joi.when('type', {
      is: 'Polygon',
      then: ringsSchema,
      otherwise: Joi.array().items(ringsSchema).min(1),
    }).required(),
  }).required(),
}).prefs({ allowUnknown: true });

const zoneNameSchema = lineSchema.max(200).label('name');

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ApiError('validation_failed', `The file is not valid JSON (${String(error)})`);
  }
}

function listFeatures(geoJson: unknown): unknown[] {
  return match(geoJson)
    .with({ type: 'FeatureCollection', features: P.array() }, ({ features }) => features)
    .with({ type: 'Feature' }, (feature) => [feature])
    .with({ type: P.string, coordinates: P.array() }, (geometry) => [{ geometry }])
    .otherwise(() => {
      throw new ApiError(
        'validation_failed',
        'The file must be a GeoJSON FeatureCollection, Feature, Polygon or MultiPolygon',
      );
    });
}

function parseRing(ring: Ring, messagePrefix: string): Coordinates[] {
  const points = ring.map(([lng, lat]) => ({ lat, lng }));
  points.forEach((point) => assertInMongolia(point, messagePrefix));
  if (!isEqual(points[0], points.at(-1))) {
    throw new ApiError(
      'validation_failed',
      `${messagePrefix}: a ring must end with its first position ${JSON.stringify(ring[0])}`,
    );
  }
  return points;
}

function parsePolygon([boundary, ...holes]: Rings, messagePrefix: string): ZonePolygon {
  return {
    boundary: parseRing(boundary, messagePrefix),
    holes: holes.map((hole) => parseRing(hole, messagePrefix)),
  };
}

function parseFeature(feature: unknown, featureNumber: number): ZoneDefinition {
  const messagePrefix = `Feature ${featureNumber}`;
  const { properties, geometry } = validateInput(feature, featureSchema, messagePrefix);
  const name = NAME_PROPERTIES.map((key) => properties?.[key]).find(
    (value) => typeof value === 'string' && value.trim() !== '',
  );
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return {
    name: validateInput(name ?? `Zone ${featureNumber}`, zoneNameSchema, messagePrefix),
    polygons: polygons.map((rings) => parsePolygon(rings, messagePrefix)),
  };
}

/** Parses a GeoJSON file. Throws `validation_failed` with the first invalid feature, from 1. */
export function parseZones(file: Uint8Array): ZoneDefinition[] {
  const features = listFeatures(parseJson(decodeUtf8(file)));
  const zones = features.map((feature, index) => parseFeature(feature, index + 1));
  const polygonCount = zones.flatMap((zone) => zone.polygons).length;
  if (polygonCount === 0 || polygonCount > MAX_POLYGON_COUNT) {
    throw new ApiError(
      'validation_failed',
      `The file must have 1 to ${MAX_POLYGON_COUNT} polygons (was ${polygonCount})`,
    );
  }
  return zones;
}
