import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { type Layer, type Point, projectCoordinates, type RoadClass } from '@mobility/dev-city-map';
import { type } from 'arktype';
import { type CitySource, createName, type Road, type Shape } from './city-source.ts';

const ATTRIBUTION = '© OpenStreetMap contributors';

const ROAD_CLASS_BY_HIGHWAY: Record<string, RoadClass> = {
  motorway: 'arterial',
  trunk: 'arterial',
  primary: 'arterial',
  trunk_link: 'collector',
  primary_link: 'collector',
  secondary: 'collector',
  secondary_link: 'collector',
  tertiary: 'collector',
  tertiary_link: 'collector',
  service: 'service',
};
const TERRAIN_LAYERS: Layer[] = ['forest', 'grass', 'park', 'railway', 'stream', 'water'];

const positionsSchema = type(['number', 'number', '...', 'number[]']).array();
const featureSchema = type({
  properties: {
    'highway?': 'string',
    'kind?': 'string',
    'name?': 'string',
    'name_en?': 'string',
    'oneway?': 'boolean',
  },
  geometry: type.or(
    { type: "'LineString'", coordinates: positionsSchema },
    { type: "'Polygon'", coordinates: positionsSchema.array() },
  ),
});
const collectionSchema = type({ features: featureSchema.array() });
type Feature = typeof featureSchema.infer;

async function readFeatures(file: string): Promise<Feature[]> {
  return collectionSchema.assert(JSON.parse(await readFile(file, 'utf8'))).features;
}

/** Ignores the holes of a polygon. */
function projectGeometry(geometry: Feature['geometry']): Point[] {
  const positions = geometry.type === 'Polygon' ? geometry.coordinates[0] : geometry.coordinates;
  return (positions ?? []).map(([lng, lat]) => projectCoordinates({ lat, lng }));
}

function parseRoad({ properties, geometry }: Feature): Road | null {
  if (!properties.highway) {
    return null;
  }
  return {
    layer: ROAD_CLASS_BY_HIGHWAY[properties.highway] ?? 'street',
    name: createName(properties.name, properties.name_en),
    points: projectGeometry(geometry),
    isOneWay: properties.oneway ?? false,
  };
}

function parseTerrain({ properties, geometry }: Feature): Shape | null {
  // The `river` layer has the width of the Tuul, which is too wide for its tributaries.
  const kind = properties.kind === 'river' ? 'stream' : properties.kind;
  const layer = TERRAIN_LAYERS.find((candidate) => candidate === kind);
  if (!layer) {
    return null;
  }
  const name = layer === 'stream' ? createName(properties.name, properties.name_en) : null;
  return { layer, name, points: projectGeometry(geometry) };
}

/** Reads OpenStreetMap data: `places.csv`, and GeoJSON features with a `highway` or a `kind`. */
export async function readDataDirectory(dataDirectory: string): Promise<CitySource> {
  const fileNames = (await readdir(dataDirectory)).filter((name) => name.endsWith('.geojson'));
  const files = fileNames.map((fileName) => path.join(dataDirectory, fileName));
  const features = (await Promise.all(files.map(readFeatures))).flat();
  const roads = features.flatMap((feature) => parseRoad(feature) ?? []);
  if (roads.length === 0) {
    throw new Error(`No GeoJSON feature has a highway property in dataDirectory=${dataDirectory}`);
  }
  return {
    roads,
    terrain: features.flatMap((feature) => parseTerrain(feature) ?? []),
    findBuildings: () => [],
    placesFile: path.join(dataDirectory, 'places.csv'),
    attribution: ATTRIBUTION,
  };
}
