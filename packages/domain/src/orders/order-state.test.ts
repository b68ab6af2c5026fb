import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  canRolePerform,
  getNextState,
  isActiveState,
  isOpenState,
  ORDER_ACTIONS,
  ORDER_STATES,
  type OrderAction,
  type OrderRole,
  type OrderState,
} from './order-state.ts';

function listTransitions(role: OrderRole) {
  return ORDER_STATES.flatMap((state) =>
    ORDER_ACTIONS.flatMap((action) => {
      const nextState = getNextState(state, role, action);
      return nextState ? [[state, action, nextState]] : [];
    }),
  );
}

describe('getNextState', () => {
  it('lets a customer only cancel, and only before the start', () => {
    expect(listTransitions('customer')).toEqual([
      ['scheduled', 'cancel', 'cancelled'],
      ['searching', 'cancel', 'cancelled'],
      ['accepted', 'cancel', 'cancelled'],
      ['arrived', 'cancel', 'cancelled'],
    ]);
  });

  it('lets a driver advance an order one step at a time or withdraw before the start', () => {
    expect(listTransitions('driver')).toEqual([
      ['scheduled', 'claim', 'scheduled'],
      ['scheduled', 'release', 'scheduled'],
      ['searching', 'accept', 'accepted'],
      ['searching', 'decline', 'searching'],
      ['accepted', 'arrive', 'arrived'],
      ['accepted', 'cancel', 'searching'],
      ['arrived', 'start', 'in_progress'],
      ['arrived', 'cancel', 'searching'],
      ['arrived', 'reportNoShow', 'cancelled'],
      ['in_progress', 'complete', 'completed'],
    ]);
  });
});

describe('state and role predicates', () => {
  it('permit a customer no action but cancel', () => {
    expect(ORDER_ACTIONS.filter((action) => canRolePerform('customer', action))).toEqual([
      'cancel',
    ]);
  });

  it('treat the states with a working driver as active', () => {
    expect(ORDER_STATES.filter(isActiveState)).toEqual(['accepted', 'arrived', 'in_progress']);
  });

  it('treat every state but the three final ones as open', () => {
    const finalStates = ORDER_STATES.filter((state) => !isOpenState(state));

    expect(finalStates).toEqual(['completed', 'cancelled', 'expired']);
  });
});

describe('a random action sequence', () => {
  /** Returns the states that the order enters. A refused action changes nothing. */
  function applyActions(actions: [OrderRole, OrderAction][]) {
    let state: OrderState = 'searching';
    const history: OrderState[] = [state];
    for (const [role, action] of actions) {
      const nextState = getNextState(state, role, action);
      if (nextState) {
        state = nextState;
        history.push(state);
      }
    }
    return history;
  }

  function assertHistoryProperty(predicate: (history: OrderState[]) => void) {
    // Most actions are the driver's, so that many sequences reach completion.
    const roleArbitrary = fc.constantFrom('driver', 'driver', 'driver', 'customer');
    const actionArbitrary = fc.tuple(roleArbitrary, fc.constantFrom(...ORDER_ACTIONS));
    const historyArbitrary = fc.array(actionArbitrary, { minLength: 50 }).map(applyActions);
    return fc.assert(fc.property(historyArbitrary, predicate), { seed: 976, numRuns: 500 });
  }

  it('never continues after a final state', () =>
    assertHistoryProperty((history) => {
      expect(history.slice(0, -1).filter((state) => !isOpenState(state))).toEqual([]);
    }));

  it('completes an order only after acceptance, arrival and start', () =>
    assertHistoryProperty((history) => {
      fc.pre(history.includes('completed'));

      expect(history.slice(-4)).toEqual(['accepted', 'arrived', 'in_progress', 'completed']);
    }));

  it('never cancels an order that has started', () =>
    assertHistoryProperty((history) => {
      fc.pre(history.includes('in_progress'));

      expect(history).not.toContain('cancelled');
    }));
});
