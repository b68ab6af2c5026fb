import { describe, expect, it } from 'vitest';
import { buildTariff } from '../../test/index.ts';
import { calculateCancelFee, createWaitingPeriod } from './cancel-fee.ts';

const TARIFF = buildTariff({ minimum: 4000 });
const ARRIVAL = {
  notifiedAt: new Date('2027-01-11T04:05:00Z'),
  scheduledAt: null,
  distanceToPickupMeters: 20,
};

describe('createWaitingPeriod', () => {
  it('ends free waiting after 3 minutes', () => {
    expect(createWaitingPeriod(TARIFF, ARRIVAL).freeUntil).toBe('2027-01-11T04:08:00.000Z');
  });

  it('allows a no-show after 5 minutes', () => {
    expect(createWaitingPeriod(TARIFF, ARRIVAL).noShowAllowedAt).toBe('2027-01-11T04:10:00.000Z');
  });

  it.each([
    ['the scheduled time after an early', '2027-01-11T04:20:00Z', '2027-01-11T04:23:00.000Z'],
    ['a late', '2027-01-11T04:00:00Z', '2027-01-11T04:08:00.000Z'],
  ])('counts from %s arrival', (_, scheduledAt, expectedFreeUntil) => {
    const waiting = createWaitingPeriod(TARIFF, { ...ARRIVAL, scheduledAt: new Date(scheduledAt) });

    expect(waiting.freeUntil).toBe(expectedFreeUntil);
  });

  it.each([
    [300, 1200],
    [301, 0],
    [null, 0],
  ])('with distanceToPickupMeters=%s has a fee of %i', (distanceToPickupMeters, expectedFee) => {
    expect(createWaitingPeriod(TARIFF, { ...ARRIVAL, distanceToPickupMeters }).fee).toBe(
      expectedFee,
    );
  });
});

describe('calculateCancelFee', () => {
  const waiting = createWaitingPeriod(TARIFF, ARRIVAL);

  it('charges nothing before the arrival', () => {
    expect(calculateCancelFee(null, new Date('2027-01-11T05:00:00Z'))).toBe(0);
  });

  it('charges nothing during free waiting', () => {
    expect(calculateCancelFee(waiting, new Date('2027-01-11T04:07:59.999Z'))).toBe(0);
  });

  it('charges 30% of the tariff minimum once free waiting ends', () => {
    expect(calculateCancelFee(waiting, new Date('2027-01-11T04:08:00Z'))).toBe(1200);
  });
});
