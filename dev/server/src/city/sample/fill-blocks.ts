import type { Box } from '@mobility/dev-city-map';
import { memoize, range } from 'es-toolkit';
import RBush from 'rbush';
import seedrandom from 'seedrandom';
import { expandBounds, getBounds } from '../geometry/planar.ts';
import { ShapeIndex } from '../geometry/spatial-index.ts';
import type { Shape } from '../sources/city-source.ts';
import { createFootprint } from './create-footprint.ts';
import { type District, type DistrictKind, samplePoints } from './district.ts';
import type { StreetPlan } from './street-plan.ts';

const TILE_SIZE_METERS = 600;
/** The distance by which a footprint can extend beyond the tile of its seed point. */
const TILE_OVERHANG_METERS = 120;

interface FootprintPattern {
  layer: 'building' | 'grass';
  spacingMeters: number;
  lengthMeters: [min: number, max: number];
  depthMeters: [min: number, max: number];
}

const LAWN_PATTERN: FootprintPattern = {
  layer: 'grass',
  spacingMeters: 135,
  lengthMeters: [30, 100],
  depthMeters: [18, 55],
};
const BUILDING_PATTERNS: Record<DistrictKind, FootprintPattern> = {
  centre: { layer: 'building', spacingMeters: 24, lengthMeters: [18, 70], depthMeters: [13, 30] },
  apartments: {
    layer: 'building',
    spacingMeters: 40,
    lengthMeters: [25, 85],
    depthMeters: [13, 24],
  },
  industrial: {
    layer: 'building',
    spacingMeters: 100,
    lengthMeters: [40, 110],
    depthMeters: [25, 55],
  },
  ger: { layer: 'building', spacingMeters: 40, lengthMeters: [9, 18], depthMeters: [8, 14] },
};

interface FootprintContext {
  plan: StreetPlan;
  occupiedBoxes: RBush<Box>;
  random: () => number;
}

/** Returns the footprints that fit, and adds them to `occupiedBoxes`. */
function fillDistrict(
  district: District,
  pattern: FootprintPattern,
  context: FootprintContext,
): Shape[] {
  const { plan, occupiedBoxes, random } = context;
  const getRandomSize = ([min, max]: [number, number]): number => min + random() * (max - min);
  const footprints: Shape[] = [];
  for (const seed of samplePoints(district, pattern.spacingMeters, random)) {
    const points = createFootprint(
      plan,
      seed,
      getRandomSize(pattern.lengthMeters),
      getRandomSize(pattern.depthMeters),
    );
    if (points && !occupiedBoxes.collides(getBounds(points))) {
      occupiedBoxes.insert(getBounds(points));
      footprints.push({ layer: pattern.layer, name: null, points });
    }
  }
  return footprints;
}

export function createLawns(
  plan: StreetPlan,
  districts: District[],
  random: () => number,
): Shape[] {
  const context = { plan, random, occupiedBoxes: new RBush<Box>() };
  return districts
    .filter(({ kind }) => kind === 'centre' || kind === 'apartments')
    .flatMap((district) => fillDistrict(district, LAWN_PATTERN, context));
}

function listTileOrigins(min: number, max: number): number[] {
  const indexes = range(Math.floor(min / TILE_SIZE_METERS), Math.ceil(max / TILE_SIZE_METERS));
  return indexes.map((index) => index * TILE_SIZE_METERS);
}

function listTiles(bounds: Box): Box[] {
  return listTileOrigins(bounds.minX, bounds.maxX).flatMap((minX) =>
    listTileOrigins(bounds.minY, bounds.maxY).map((minY) => ({
      minX,
      minY,
      maxX: minX + TILE_SIZE_METERS,
      maxY: minY + TILE_SIZE_METERS,
    })),
  );
}

function getTileKey({ minX, minY }: Box): string {
  return `${minX},${minY}`;
}

/** Generates each tile's buildings on its first request, which keeps the server's start short. */
export function createBuildingFinder(
  plan: StreetPlan,
  districts: District[],
  lawns: Shape[],
): (bounds: Box) => Shape[] {
  const lawnIndex = new ShapeIndex(lawns);

  function createBuildings(tile: Box): Shape[] {
    const nearbyLawns = lawnIndex.search(expandBounds(tile, TILE_OVERHANG_METERS));
    const occupiedBoxes = new RBush<Box>().load(nearbyLawns.map(({ points }) => getBounds(points)));
    const context = { plan, occupiedBoxes, random: seedrandom.alea(getTileKey(tile)) };
    return districts.flatMap((district) =>
      fillDistrict({ ...district, bounds: tile }, BUILDING_PATTERNS[district.kind], context),
    );
  }

  const getBuildings = memoize(createBuildings, { getCacheKey: getTileKey });
  return (bounds) =>
    listTiles(expandBounds(bounds, TILE_OVERHANG_METERS)).flatMap((tile) => getBuildings(tile));
}
