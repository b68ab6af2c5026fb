import { describe, expect, it } from 'vitest';
import { buildRentalSelection, TAXI_SELECTION } from '../../test/fare-builders.ts';
import { SERVICES } from '../catalog/services.ts';
import { ORDER_STATES } from './order-state.ts';
import { canChangeDestination, isPositionVisible } from './order.ts';

describe('isPositionVisible', () => {
  it('shows the position from acceptance until completion', () => {
    const states = ORDER_STATES.filter((state) => isPositionVisible(state, TAXI_SELECTION));

    expect(states).toEqual(['accepted', 'arrived', 'in_progress']);
  });

  it('hides the position of a self-drive rental after the handover', () => {
    const rental = buildRentalSelection({ withDriver: false });

    const states = ORDER_STATES.filter((state) => isPositionVisible(state, rental));

    expect(states).toEqual(['accepted', 'arrived']);
  });

  it('shows the position during a rental with a driver', () => {
    expect(isPositionVisible('in_progress', buildRentalSelection({ withDriver: true }))).toBe(true);
  });
});

describe('canChangeDestination', () => {
  it('allows a change for taxi and delivery only', () => {
    const services = SERVICES.filter((service) =>
      canChangeDestination({ service, state: 'arrived' }),
    );

    expect(services).toEqual(['taxi', 'delivery']);
  });

  it('rejects a change after completion', () => {
    expect(canChangeDestination({ service: 'taxi', state: 'completed' })).toBe(false);
  });
});
