import { type Point, projectCoordinates, unprojectPoint } from '@mobility/dev-city-map';
import {
  calculateDistanceMeters,
  CITY_CENTER,
  type Coordinates,
  createSearchKey,
  type Language,
  type LocalizedText,
  type Place,
} from '@mobility/domain';
import type { GeocodingProvider } from '@mobility/server';
import { minBy, sortBy, uniqBy } from 'es-toolkit';
import { findPointAlong, getDistance, listSegments, measureLength } from './geometry/planar.ts';
import { SegmentIndex } from './geometry/spatial-index.ts';
import type { City } from './load-city.ts';
import { runUnlessAborted } from './run-unless-aborted.ts';

const MAX_SUGGESTION_COUNT = 5;
const MAX_LANDMARK_DISTANCE_METERS = 120;
const MAX_ROAD_DISTANCE_METERS = 5000;

interface Street {
  uri: string;
  name: LocalizedText;
  searchKeys: string[];
  position: Coordinates;
}

/** Returns one street for each name, positioned at the middle of its longest road. */
function listStreets({ namedRoads }: City): Street[] {
  const longestFirst = sortBy(namedRoads, [({ points }) => -measureLength(points)]);
  return uniqBy(longestFirst, ({ name }) => createSearchKey(name.mn)).flatMap(
    ({ name, points }) => {
      const midpoint = findPointAlong(points, measureLength(points) / 2);
      const searchKeys = [name.mn, name.en].map(createSearchKey);
      const uri = `city://streets/${createSearchKey(name.mn)}`;
      return midpoint ? [{ uri, name, searchKeys, position: unprojectPoint(midpoint) }] : [];
    },
  );
}

function searchStreets(streets: Street[], query: string, origin: Coordinates): Street[] {
  const queryKey = createSearchKey(query);
  if (queryKey === '') {
    return [];
  }
  const matches = streets.filter(({ searchKeys }) =>
    searchKeys.some((key) => key.includes(queryKey)),
  );
  return sortBy(matches, [
    ({ searchKeys }) => (searchKeys.some((key) => key.startsWith(queryKey)) ? 0 : 1),
    ({ position }) => calculateDistanceMeters(origin, position),
  ]).slice(0, MAX_SUGGESTION_COUNT);
}

function createSuggestion(street: Street, language: Language, origin: Coordinates | null): Place {
  const label = street.name[language];
  return {
    id: street.uri,
    uri: street.uri,
    label,
    description: Object.values(street.name).find((name) => name !== label) ?? '',
    category: 'street',
    distanceMeters: origin && Math.round(calculateDistanceMeters(origin, street.position)),
  };
}

/** Suggests streets only, because the server searches its own catalog for landmarks. */
export function createCityGeocodingProvider(city: City): GeocodingProvider {
  const streets = listStreets(city);
  const segmentIndex = new SegmentIndex(
    city.namedRoads.flatMap(({ name, points }) =>
      listSegments(points).map(({ from, to }) => ({ from, to, name })),
    ),
  );

  function findNearestName(point: Point): LocalizedText | undefined {
    const landmark = minBy(city.landmarks, (candidate) => getDistance(point, candidate.point));
    if (landmark && getDistance(point, landmark.point) <= MAX_LANDMARK_DISTANCE_METERS) {
      return landmark.name;
    }
    return segmentIndex.findNearest(point, MAX_ROAD_DISTANCE_METERS)?.segment.name;
  }

  return {
    suggestPlaces: ({ query, language, origin }, signal) =>
      runUnlessAborted(signal, () =>
        searchStreets(streets, query, origin ?? CITY_CENTER).map((street) =>
          createSuggestion(street, language, origin),
        ),
      ),
    resolvePlace: (uri, language, signal) =>
      runUnlessAborted(signal, () => {
        const street = streets.find((candidate) => candidate.uri === uri);
        return street ? { ...street.position, label: street.name[language] } : null;
      }),
    findAddress: ({ lat, lng }, language, signal) =>
      runUnlessAborted(signal, () => {
        const name = findNearestName(projectCoordinates({ lat, lng }));
        return name ? { lat, lng, label: name[language] } : null;
      }),
  };
}
