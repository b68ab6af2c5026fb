import { readFileSync } from 'node:fs';
import type { Coordinates, LocalizedText } from '@mobility/domain';
import { parse } from 'csv-parse/sync';

type SchematicRow = Record<'kind' | 'name_mn' | 'name_en' | 'points', string>;

interface SchematicFeature {
  kind: string;
  /** Empty strings for an unnamed feature. */
  name: LocalizedText;
  points: Coordinates[];
}

function parseCoordinates(text: string): Coordinates {
  const [lat, lng] = text.split(' ');
  return { lat: Number(lat), lng: Number(lng) };
}

function readFeatures(fileName: string): SchematicFeature[] {
  const content = readFileSync(new URL(`schematic/${fileName}`, import.meta.url));
  return parse<SchematicRow>(content, { columns: true, comment: '#' }).map((row) => ({
    kind: row.kind,
    name: { mn: row.name_mn, en: row.name_en },
    points: row.points.split(';').map(parseCoordinates),
  }));
}

/** The main roads, water, parks and towns of Ulaanbaatar and Mongolia, in approximate positions. */
export const SCHEMATIC_FEATURES = [
  'avenues.csv',
  'terrain.csv',
  'surroundings.csv',
  'towns.csv',
].flatMap(readFeatures);
