import { type City, type LocalizedText, SERVICES } from '@mobility/domain';
import Joi from 'joi';
import { lineSchema, slugSchema } from '../field-schemas.ts';
import type { PricedServiceType } from './service-types.ts';
import type { SurgeRequest, TariffChanges, TariffKey } from './tariffs.ts';

const MAX_AMOUNT = 10_000_000;
const MAX_METERED_RATE = 100_000;
const MAX_SURGE_FACTOR = 5;
const MAX_NAME_LENGTH = 60;
const MAX_ROAD_DISTANCE_KM = 3000;

const amountSchema = Joi.number().integer().min(0).max(MAX_AMOUNT);
const positiveAmountSchema = amountSchema.min(1);
const surgeFactorSchema = Joi.number().min(1).max(MAX_SURGE_FACTOR);
const serviceSchema = Joi.valid(...SERVICES);

const localizedNameSchema = Joi.object<LocalizedText>({
  mn: lineSchema.max(MAX_NAME_LENGTH).required(),
  en: lineSchema.max(MAX_NAME_LENGTH).required(),
}).required();

export const catalogIdSchema = slugSchema.label('id');

export const tariffKeySchema = Joi.object<TariffKey>({
  service: serviceSchema.required(),
  variant: lineSchema.required(),
});

export const tariffChangesSchema = Joi.object<TariffChanges>({
  base: amountSchema,
  perKm: amountSchema.max(MAX_METERED_RATE),
  perMin: amountSchema.max(MAX_METERED_RATE),
  minimum: amountSchema,
  surgeFactor: surgeFactorSchema,
  perHour: positiveAmountSchema,
  perDay: positiveAmountSchema,
  driverPerHour: amountSchema,
  driverPerDay: amountSchema,
  loaderFee: amountSchema,
  depositPercent: Joi.number().integer().min(0).max(100),
})
  .min(1)
  .message('At least one rate is required');

export const surgeRequestSchema = Joi.object<SurgeRequest>({
  surgeFactor: surgeFactorSchema.required(),
  service: serviceSchema,
  variant: lineSchema,
}).with('variant', 'service');

export const serviceTypeSchema = Joi.object<Omit<PricedServiceType, 'id'>>({
  name: localizedNameSchema,
  price: positiveAmountSchema.required(),
});

export const citySchema = Joi.object<Omit<City, 'id'>>({
  name: localizedNameSchema,
  province: localizedNameSchema,
  lat: Joi.number().required(),
  lng: Joi.number().required(),
  roadDistanceKm: Joi.number().integer().min(1).max(MAX_ROAD_DISTANCE_KM).required(),
});
