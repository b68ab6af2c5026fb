import { describe, expect, it } from 'vitest';
import { findRentalPeriodError, findScheduleError, isTooEarlyToStart } from './schedule.ts';

const NOW = new Date('2027-01-11T04:00:00Z');

describe('findScheduleError', () => {
  it.each([
    ['schedule_too_soon', 'in the past', '2027-01-11T03:00:00Z'],
    ['schedule_too_soon', 'under 30 minutes ahead', '2027-01-11T04:29:59Z'],
    [null, '30 minutes ahead', '2027-01-11T04:30:00Z'],
    [null, '90 days ahead', '2027-04-11T04:00:00Z'],
    ['schedule_too_late', 'over 90 days ahead', '2027-04-11T04:00:01Z'],
  ])('returns %s for a start %s', (expectedError, _, scheduledAt) => {
    expect(findScheduleError(new Date(scheduledAt), NOW)).toBe(expectedError);
  });
});

describe('findRentalPeriodError', () => {
  it.each([
    ['rental_too_short', 'an end before the start', '2027-01-11T02:00:00Z'],
    ['rental_too_short', '59 minutes', '2027-01-11T04:59:00Z'],
    [null, 'an hour less the latency of a request', '2027-01-11T04:59:55Z'],
    [null, '30 days', '2027-02-10T04:00:00Z'],
    ['rental_too_long', '30 days and a minute', '2027-02-10T04:01:00Z'],
  ])('returns %s for %s', (expectedError, _, endAt) => {
    expect(findRentalPeriodError(NOW, new Date(endAt))).toBe(expectedError);
  });
});

describe('isTooEarlyToStart', () => {
  it.each([
    [true, 'in 13 days', '2027-01-24T04:00:00Z'],
    [true, 'in over 15 minutes', '2027-01-11T04:15:01Z'],
    [false, 'in 15 minutes', '2027-01-11T04:15:00Z'],
    [false, 'an hour ago', '2027-01-11T03:00:00Z'],
  ])('returns %s for an order due %s', (expectedResult, _, scheduledAt) => {
    expect(isTooEarlyToStart(new Date(scheduledAt), NOW)).toBe(expectedResult);
  });
});
