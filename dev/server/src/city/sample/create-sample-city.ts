import type { Point } from '@mobility/dev-city-map';
import seedrandom from 'seedrandom';
import { closeRing, getBounds, listSegments } from '../geometry/planar.ts';
import { roundCorners } from '../geometry/round-corners.ts';
import type { CitySource, Landmark, Shape } from '../sources/city-source.ts';
import { readLandmarks, STARTER_PLACES_FILE } from '../sources/read-landmarks.ts';
import { readSchematic, readTerrain, SCHEMATIC_DIRECTORY } from '../sources/read-schematic.ts';
import { addSideStreets } from './add-side-streets.ts';
import { DISTRICT_KINDS } from './district.ts';
import { createBuildingFinder, createLawns } from './fill-blocks.ts';
import { StreetPlan } from './street-plan.ts';

const RANDOM_SEED = 'ulaanbaatar';
const AVENUE_CORNER_RADIUS_METERS = 70;
const SNAP_DISTANCE_METERS = 70;
const DRIVEWAY_CATEGORIES = ['bus_station', 'hospital', 'mall', 'market', 'railway_station'];
const MIN_DRIVEWAY_METERS = 40;
const MAX_DRIVEWAY_METERS = 250;

function snapEndpoints(points: Point[], plan: StreetPlan): Point[] {
  return points.map((point, index) => {
    const isEndpoint = index === 0 || index === points.length - 1;
    const nearest = isEndpoint ? plan.roadIndex.findNearest(point, SNAP_DISTANCE_METERS) : null;
    return nearest?.point ?? point;
  });
}

/** Lets routes end at the landmark instead of on the nearest avenue. */
function addDriveway(plan: StreetPlan, { category, point }: Landmark): void {
  const nearest = plan.roadIndex.findNearest(point, MAX_DRIVEWAY_METERS);
  if (DRIVEWAY_CATEGORIES.includes(category) && nearest && nearest.distance > MIN_DRIVEWAY_METERS) {
    plan.addRoad({ layer: 'service', name: null, points: [nearest.point, point], isOneWay: false });
  }
}

/** Builds the schematic Ulaanbaatar. The result is the same on every call. */
export async function createSampleCity(surroundings: Shape[]): Promise<CitySource> {
  const [avenues, outlines, terrain, landmarks] = await Promise.all([
    readSchematic(new URL('avenues.csv', SCHEMATIC_DIRECTORY), ['arterial', 'collector']),
    readSchematic(new URL('districts.csv', import.meta.url), DISTRICT_KINDS),
    readTerrain('terrain.csv'),
    readLandmarks(STARTER_PLACES_FILE),
  ]);
  const districts = outlines.map(({ kind, points }) => ({
    kind,
    edges: listSegments(closeRing(points)),
    bounds: getBounds(points),
  }));
  const random = seedrandom.alea(RANDOM_SEED);
  const obstacles = [...terrain, ...surroundings].filter(({ layer }) => layer !== 'country');
  const plan = new StreetPlan(obstacles);

  for (const { kind, name, points } of avenues) {
    const centerLine = roundCorners(snapEndpoints(points, plan), AVENUE_CORNER_RADIUS_METERS);
    plan.addRoad({ layer: kind, name, points: centerLine, isOneWay: false });
  }
  for (const landmark of landmarks) {
    addDriveway(plan, landmark);
  }
  for (const district of districts) {
    addSideStreets(plan, district, random);
  }
  const lawns = createLawns(plan, districts, random);
  return {
    roads: plan.listRoads(),
    terrain: [...terrain, ...lawns],
    findBuildings: createBuildingFinder(plan, districts, lawns),
    placesFile: STARTER_PLACES_FILE,
    attribution: null,
  };
}
