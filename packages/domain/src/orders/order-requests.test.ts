import { describe, expect, it } from 'vitest';
import { getValidationMessage } from '../../test/get-validation-message.ts';
import { buildEstimate } from '../../test/index.ts';
import {
  cargoSchema,
  createOrderSchema,
  customerCarSchema,
  ratingSchema,
  recipientSchema,
  transitionSchema,
} from './order-requests.ts';

describe('createOrderSchema', () => {
  const request = { estimateId: buildEstimate().id, rideClass: 'standard', payment: 'cash' };

  it('accepts a note of 200 characters', () => {
    expect(createOrderSchema.assert({ ...request, note: 'ө'.repeat(200) }).note).toHaveLength(200);
  });

  it.each([
    ['note must be at most 200 characters', { note: 'ө'.repeat(201) }],
    ['estimateId must be a UUID', { estimateId: '42' }],
    ['payment must be "bonus" or "cash"', { payment: 'card' }],
  ])('reports that %s', (expectedMessage, fields) => {
    expect(getValidationMessage(createOrderSchema({ ...request, ...fields }))).toBe(
      expectedMessage,
    );
  });
});

describe('booking details', () => {
  it('normalize the recipient', () => {
    const recipient = { recipientName: ' Бат  Болд ', recipientPhone: '+976 9911 2233' };

    expect(recipientSchema.assert(recipient)).toEqual({
      recipientName: 'Бат Болд',
      recipientPhone: '99112233',
    });
  });

  it('drop a priced field, which only the estimate may set', () => {
    const cargo = cargoSchema.assert({ cargoDescription: 'Sofa', weightKg: 1 });

    expect(cargo).toEqual({ cargoDescription: 'Sofa' });
  });

  it('require a cargo description that is not blank', () => {
    const result = cargoSchema({ cargoDescription: '  ' });

    expect(getValidationMessage(result)).toBe('cargoDescription must be non-empty');
  });

  it("require the transmission of the customer's car", () => {
    const result = customerCarSchema({ plate: '1234 УБА' });

    expect(getValidationMessage(result)).toBe(
      'transmission must be "auto" or "manual" (was missing)',
    );
  });
});

describe('transitionSchema', () => {
  it.each([
    [-1, 'expectedCancelFee must be non-negative'],
    [0.5, 'expectedCancelFee must be an integer'],
  ])('rejects expectedCancelFee=%d', (expectedCancelFee, expectedMessage) => {
    const result = transitionSchema({ action: 'cancel', expectedCancelFee });

    expect(getValidationMessage(result)).toBe(expectedMessage);
  });
});

describe('ratingSchema', () => {
  it.each([1, 5])('accepts %i stars without a comment', (stars) => {
    expect(ratingSchema.assert({ stars })).toEqual({ stars });
  });

  it.each([
    [0, 'stars must be at least 1'],
    [6, 'stars must be at most 5'],
    [4.5, 'stars must be an integer'],
  ])('rejects %d stars', (stars, expectedMessage) => {
    expect(getValidationMessage(ratingSchema({ stars }))).toBe(expectedMessage);
  });
});
