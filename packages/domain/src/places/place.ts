import { type } from 'arktype';
import { type Coordinates, coordinatesSchema } from '../geo/coordinates.ts';
import { createLineSchema, createTextSchema } from '../input/text.ts';

export const MAX_LABEL_LENGTH = 200;
export const MAX_ENTRANCE_NOTE_LENGTH = 200;
export const MAX_QUERY_LENGTH = 100;
export const MAX_SAVED_PLACE_NAME_LENGTH = 40;
export const MAX_SAVED_PLACE_COUNT = 20;

/**
 * A pickup or drop-off point. `GET /places/reverse?lat=&lng=` and `GET /places/resolve?uri=` return
 * one, and `GET /places/recent` lists the caller's latest distinct drop-offs.
 */
export const addressSchema = coordinatesSchema.merge({
  '+': 'delete',
  label: createLineSchema({ maxLength: MAX_LABEL_LENGTH }).default(''),
  'entranceNote?': createTextSchema({ maxLength: MAX_ENTRANCE_NOTE_LENGTH }),
});
export type Address = typeof addressSchema.infer;

interface PlaceFields {
  id: string;
  /** The name in the requested language, if the place has one. */
  label: string;
  /** The name in the other language, the district or the address. Can be empty. */
  description: string;
  /** A lowercase category such as `hospital` or `bus_stop`. The operator's import defines the set. */
  category: string;
  /** From the `lat` and `lng` of the request. */
  distanceMeters: number | null;
}

/**
 * `GET /places?query=&lat=&lng=&language=` lists them. A provider suggestion has a `uri` for
 * `GET /places/resolve` instead of coordinates.
 */
export type Place = PlaceFields & (Coordinates | { uri: string });

/** `PUT /places/saved/:id`, with a client-generated id. Saving `home` or `work` replaces that kind. */
export const savedPlaceSchema = type({
  '+': 'delete',
  kind: "'home' | 'work' | 'other'",
  /** Empty for `home` and `work`, which the app names. */
  name: createLineSchema({ maxLength: MAX_SAVED_PLACE_NAME_LENGTH }),
  address: addressSchema,
});
export type SavePlaceRequest = typeof savedPlaceSchema.infer;

/** `GET /places/saved` lists them, and `DELETE /places/saved/:id` removes one. */
export interface SavedPlace extends SavePlaceRequest {
  id: string;
}
