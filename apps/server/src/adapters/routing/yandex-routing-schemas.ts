import Joi from 'joi';

export interface RouterStep {
  /** In meters. */
  length: number;
  /** In seconds. */
  duration: number;
  polyline: { points: [lat: number, lng: number][] };
}

type RouterLeg = { status: 'OK'; steps: RouterStep[] } | { status: 'FAIL' };

interface RouterResponse {
  route: { legs: RouterLeg[] };
}

export type MatrixElement =
  { status: 'OK'; distance: { value: number }; duration: { value: number } } | { status: 'FAIL' };

interface MatrixResponse {
  rows: { elements: [MatrixElement] }[];
}

const OPTIONAL_IF_FAILED = { is: 'FAIL', then: Joi.optional() };

const statusSchema = Joi.valid('OK', 'FAIL');
const quantitySchema = Joi.number().min(0);

const pointSchema = Joi.array()
  .ordered(Joi.number().min(-90).max(90), Joi.number().min(-180).max(180))
  .length(2);

const stepSchema = Joi.object({
  length: quantitySchema,
  duration: quantitySchema,
  polyline: { points: Joi.array().items(pointSchema) },
});

const legSchema = Joi.object({
  status: statusSchema,
  steps: Joi.array().items(stepSchema).when('status', OPTIONAL_IF_FAILED),
});

export const routerResponseSchema = Joi.object<RouterResponse>({
  route: { legs: Joi.array().items(legSchema).max(1) },
});

const matrixElementSchema = Joi.object({
  status: statusSchema,
  distance: Joi.object({ value: quantitySchema }).when('status', OPTIONAL_IF_FAILED),
  duration: Joi.object({ value: quantitySchema }).when('status', OPTIONAL_IF_FAILED),
});

/** The response for `originCount` origins and one destination. */
export function createMatrixResponseSchema(originCount: number): Joi.ObjectSchema<MatrixResponse> {
  return Joi.object<MatrixResponse>({
    rows: Joi.array()
      .items({ elements: Joi.array().items(matrixElementSchema).length(1) })
      .length(originCount),
  });
}
