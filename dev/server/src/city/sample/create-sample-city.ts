import type { Point } from '@mobility/dev-city-map';
import seedrandom from 'seedrandom';
import { closeRing, listSegments } from '../geometry/planar.ts';
import { roundCorners } from '../geometry/round-corners.ts';
import type { CitySource, Shape } from '../sources/city-source.ts';
import { STARTER_PLACES_FILE } from '../sources/read-landmarks.ts';
import { readSchematic, readTerrain } from '../sources/read-schematic.ts';
import { addSideStreets } from './add-side-streets.ts';
import { createBlocks } from './create-blocks.ts';
import { DISTRICT_KINDS } from './district.ts';
import { StreetPlan } from './street-plan.ts';

const RANDOM_SEED = 'ulaanbaatar';
const AVENUE_CORNER_RADIUS_METERS = 70;
const SNAP_DISTANCE_METERS = 70;

function snapEndpoints(points: Point[], plan: StreetPlan): Point[] {
  return points.map((point, index) => {
    const isEndpoint = index === 0 || index === points.length - 1;
    const nearest = isEndpoint ? plan.roadIndex.findNearest(point, SNAP_DISTANCE_METERS) : null;
    return nearest?.point ?? point;
  });
}

/** Builds the schematic Ulaanbaatar. The result is the same on every call. */
export async function createSampleCity(surroundings: Shape[]): Promise<CitySource> {
  const [avenues, outlines, terrain] = await Promise.all([
    readSchematic('avenues.csv', ['arterial', 'collector']),
    readSchematic('districts.csv', DISTRICT_KINDS),
    readTerrain('terrain.csv'),
  ]);
  const districts = outlines.map(({ kind, points }) => ({
    kind,
    edges: listSegments(closeRing(points)),
  }));
  const random = seedrandom.alea(RANDOM_SEED);
  const obstacles = [...terrain, ...surroundings].filter(({ layer }) => layer !== 'country');
  const plan = new StreetPlan(obstacles);

  for (const { kind, name, points } of avenues) {
    const centerLine = roundCorners(snapEndpoints(points, plan), AVENUE_CORNER_RADIUS_METERS);
    plan.addRoad({ layer: kind, name, points: centerLine, isOneWay: false });
  }
  for (const district of districts) {
    addSideStreets(plan, district, random);
  }
  return {
    roads: plan.listRoads(),
    terrain: [...terrain, ...createBlocks(plan, districts, random)],
    placesFile: STARTER_PLACES_FILE,
    attribution: null,
  };
}
