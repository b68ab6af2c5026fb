import Joi from 'joi';

export interface Suggestion {
  title: { text: string };
  subtitle?: { text: string };
  address?: { formatted_address?: string };
  tags: string[];
  /** In meters from the `ull` parameter, or from the center of `bbox` without it. */
  distance?: { value: number };
  uri?: string;
}

interface SuggestResponse {
  results: Suggestion[];
}

export interface GeoObject {
  name: string;
  /** `pos` is the longitude, a space and the latitude. */
  Point: { pos: string };
}

interface GeocoderResponse {
  response: { GeoObjectCollection: { featureMember: { GeoObject: GeoObject }[] } };
}

const suggestionSchema = Joi.object({
  title: { text: Joi.string() },
  subtitle: Joi.object({ text: Joi.string().allow('') }).optional(),
  address: Joi.object({ formatted_address: Joi.string().empty('').optional() }).optional(),
  tags: Joi.array().items(Joi.string()).optional().default([]),
  distance: Joi.object({ value: Joi.number().min(0) }).optional(),
  uri: Joi.string().optional(),
});

/** Geosuggest omits `results` when nothing matches. */
export const suggestResponseSchema = Joi.object<SuggestResponse>({
  results: Joi.array().items(suggestionSchema).optional().default([]),
});

const geoObjectSchema = Joi.object({ name: Joi.string(), Point: { pos: Joi.string() } });

export const geocoderResponseSchema = Joi.object<GeocoderResponse>({
  response: {
    GeoObjectCollection: { featureMember: Joi.array().items({ GeoObject: geoObjectSchema }) },
  },
});
