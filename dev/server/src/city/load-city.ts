import { projectCoordinates, unprojectPoint } from '@mobility/dev-city-map';
import type { Coordinates } from '@mobility/domain';
import { minBy } from 'es-toolkit';
import { getDistance, movePoint, projectOntoSegment } from './geometry/planar.ts';
import { createRoadNetwork, type RoadNetwork } from './routing/road-network.ts';
import { createSampleCity } from './sample/create-sample-city.ts';
import { createMapData, type MapData } from './scene/map-data.ts';
import { isMainRoad, type Landmark } from './sources/city-source.ts';
import { joinNamedShapes, type NamedShape } from './sources/join-named-shapes.ts';
import { readDataDirectory } from './sources/read-data-directory.ts';
import { readLandmarks } from './sources/read-landmarks.ts';
import { readTerrain } from './sources/read-schematic.ts';

export interface City {
  /** The path of the CSV file to import into the server's place catalog. */
  placesFile: string;
  landmarks: Landmark[];
  namedRoads: NamedShape[];
  network: RoadNetwork;
  mapData: MapData;
  /**
   * Returns a point on a main road within `radiusMeters` of `center`, or else a point on the
   * nearest road of any class. `random` returns values in [0, 1).
   */
  getRandomRoadPoint(center: Coordinates, radiusMeters: number, random: () => number): Coordinates;
}

function getRandomRoadPoint(
  { segmentIndex }: RoadNetwork,
  center: Coordinates,
  radiusMeters: number,
  random: () => number,
): Coordinates {
  const origin = projectCoordinates(center);
  const target = movePoint(origin, random() * 2 * Math.PI, Math.sqrt(random()) * radiusMeters);
  const mainRoadPoints = segmentIndex
    .findWithin(origin, radiusMeters)
    .filter(({ segment }) => isMainRoad(segment.road))
    .map(({ segment }) => projectOntoSegment(target, segment))
    .filter((point) => getDistance(origin, point) <= radiusMeters);
  const roadPoint =
    minBy(mainRoadPoints, (point) => getDistance(target, point)) ??
    segmentIndex.findNearest(target, Infinity)?.point;
  return roadPoint ? unprojectPoint(roadPoint) : center;
}

/** Loads the OpenStreetMap data in `dataDirectory`, or builds the sample city without one. */
export async function loadCity(dataDirectory: string | undefined): Promise<City> {
  const surroundings = await readTerrain('surroundings.csv');
  const source = dataDirectory
    ? await readDataDirectory(dataDirectory)
    : await createSampleCity(surroundings);
  const network = createRoadNetwork(source.roads);
  return {
    placesFile: source.placesFile,
    landmarks: await readLandmarks(source.placesFile),
    namedRoads: joinNamedShapes(source.roads),
    network,
    mapData: await createMapData(source, surroundings),
    getRandomRoadPoint: (center, radiusMeters, random) =>
      getRandomRoadPoint(network, center, radiusMeters, random),
  };
}
