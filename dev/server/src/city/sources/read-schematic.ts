import { readFile } from 'node:fs/promises';
import { type Point, projectCoordinates } from '@mobility/dev-city-map';
import type { LocalizedText } from '@mobility/domain';
import { parse } from 'csv-parse/sync';
import { closeRing } from '../geometry/planar.ts';
import { roundCorners } from '../geometry/round-corners.ts';
import { createName, isArea, type Landmark, type Shape } from './city-source.ts';

/** The server's shared trip page draws the same schematic. */
export const SCHEMATIC_DIRECTORY = new URL(
  '../../../../../apps/server/src/modules/sharing/map/schematic/',
  import.meta.url,
);

const AREA_KINDS = ['country', 'forest', 'park', 'plaza', 'water'] as const;
const LINE_KINDS = ['highway', 'path', 'railway', 'river', 'runway', 'stream'] as const;
const CORNER_RADIUS_METERS = {
  country: 8000,
  forest: Infinity,
  park: 10,
  plaza: 4,
  water: Infinity,
  highway: 10_000,
  path: Infinity,
  railway: 300,
  river: Infinity,
  runway: Infinity,
  stream: 200,
};

type Row = Record<'kind' | 'name_mn' | 'name_en' | 'points', string>;

interface SchematicFeature<Kind> {
  kind: Kind;
  name: LocalizedText | null;
  points: Point[];
}

function parsePoint(text: string): Point {
  const [lat, lng] = text.split(' ');
  return projectCoordinates({ lat: Number(lat), lng: Number(lng) });
}

/** Reads a CSV file whose `kind` column must be one of `kinds`. */
export async function readSchematic<Kind extends string>(
  fileUrl: URL,
  kinds: readonly Kind[],
): Promise<SchematicFeature<Kind>[]> {
  const content = await readFile(fileUrl);
  return parse<Row>(content, { columns: true, comment: '#' }).map((row) => {
    const kind = kinds.find((candidate) => candidate === row.kind);
    if (!kind) {
      throw new Error(`Unknown kind=${row.kind} in fileUrl=${fileUrl.href}`);
    }
    const points = row.points.split(';').map(parsePoint);
    return { kind, name: createName(row.name_mn, row.name_en), points };
  });
}

export async function readTerrain(fileName: string): Promise<Shape[]> {
  const features = await readSchematic(new URL(fileName, SCHEMATIC_DIRECTORY), [
    ...AREA_KINDS,
    ...LINE_KINDS,
  ]);
  return features.map(({ kind: layer, name, points }) => {
    const outline = isArea({ layer }) ? closeRing(points) : points;
    return { layer, name, points: roundCorners(outline, CORNER_RADIUS_METERS[layer]) };
  });
}

export async function readTowns(): Promise<Landmark[]> {
  const features = await readSchematic(new URL('towns.csv', SCHEMATIC_DIRECTORY), ['town']);
  return features.flatMap(({ kind, name, points: [point] }) =>
    name && point ? [{ category: kind, name, point }] : [],
  );
}
