import { type Order, SERVICES } from '@mobility/domain';
import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { assert, describe, expect, it } from 'vitest';
import { createTestServer } from '../create-test-server.ts';
import { listInvariantViolations } from '../factories/operator.ts';
import { getOutcome } from './get-outcome.ts';
import { ACTIONS } from './simulation-actions.ts';
import { createSimulation, listOrders } from './simulation.ts';

const RUN_OPTIONS = { seed: 976, numRuns: 4, endOnFailure: true };
const ACTIONS_PER_RUN = 80;
const TIMEOUT_MS = 180_000;

type ActionName = keyof typeof ACTIONS;

/** A repeated name is more likely, so that enough orders reach a payment. */
const WEIGHTED_ACTION_NAMES: ActionName[] = [
  ...(Object.keys(ACTIONS) as ActionName[]),
  ...Array<ActionName>(8).fill('book'),
  ...Array<ActionName>(3).fill('completeOrder'),
  ...Array<ActionName>(2).fill('cancelLate'),
];

interface Step {
  name: ActionName;
  userIndex: number;
  variant: number;
}

const stepArbitrary = fc.record<Step>({
  name: fc.constantFrom(...WEIGHTED_ACTION_NAMES),
  userIndex: fc.nat(1),
  variant: fc.nat(1000),
});

/** The first sequence. It completes every service, then charges, collects and voids fees. */
const EXAMPLE_STEPS: Step[] = [
  ...range(7).flatMap((variant): Step[] => [
    { name: 'book', userIndex: 0, variant },
    { name: 'completeOrder', userIndex: 0, variant },
    { name: 'completeOrder', userIndex: 1, variant },
  ]),
  // Variant 0 is a taxi paid with bonus that the customer cancels, and 7 a cash taxi and a no-show.
  ...[0, 7].flatMap((variant): Step[] => [
    { name: 'book', userIndex: 1, variant },
    { name: 'cancelLate', userIndex: 0, variant },
  ]),
  { name: 'book', userIndex: 1, variant: 0 },
  { name: 'completeOrder', userIndex: 0, variant: 0 },
  ...range(3).map((variant): Step => ({ name: 'voidOrderWithFee', userIndex: 0, variant })),
  { name: 'deleteCustomer', userIndex: 1, variant: 0 },
  { name: 'deleteDriver', userIndex: 0, variant: 0 },
];

/** The sequences must reach each of these, or the invariants would hold trivially. */
const REQUIRED_CASES: Record<string, (order: Order) => boolean> = {
  ...Object.fromEntries(
    SERVICES.map((service) => [
      service,
      (order: Order) => order.service === service && order.state === 'completed',
    ]),
  ),
  expired: (order) => order.state === 'expired',
  scheduledAndAccepted: (order) => order.scheduledAt !== null && order.acceptedAt !== null,
  driverCancelled: (order) => order.driverCancelCount > 0,
  noShow: (order) => order.cancelCause === 'noShow',
  feePaidWithBonus: (order) => order.cancelFee > 0 && order.bonusUsed > 0,
  feeCollected: (order) => order.state === 'completed' && order.outstandingFeeAmount > 0,
  feeVoided: (order) => order.isVoided && order.cancelFee > 0,
  fareVoided: (order) => order.isVoided && order.state === 'completed',
  customerDeleted: (order) => order.customer === null,
  driverDeleted: (order) => order.driverId !== null && order.driver === null,
};

/** A step may be refused. The server reports an error for each 5xx response and failed job. */
async function runSteps(steps: Step[]) {
  const errors: unknown[] = [];
  const server = await createTestServer({
    errorReporter: { reportError: (error) => errors.push(error) },
  });
  const simulation = await createSimulation(server);
  for (const { name, userIndex, variant } of steps) {
    const customer = simulation.customers[userIndex];
    const driver = simulation.drivers[userIndex];
    assert(customer && driver);
    await getOutcome(ACTIONS[name](simulation, { customer, driver, variant }));
  }
  const violations = await listInvariantViolations(server);
  const orders = await listOrders(simulation);
  await server.close();
  return { errors, violations, orders };
}

describe('random action sequences', () => {
  it('keep every invariant and cause no server error', { timeout: TIMEOUT_MS }, async () => {
    const allOrders: Order[] = [];
    const sequenceArbitrary = fc.array(stepArbitrary, {
      minLength: ACTIONS_PER_RUN,
      maxLength: ACTIONS_PER_RUN,
    });

    await fc.assert(
      fc.property(fc.noBias(sequenceArbitrary), async (steps) => {
        const { errors, violations, orders } = await runSteps(steps);
        allOrders.push(...orders);
        expect({ errors, violations }).toEqual({ errors: [], violations: [] });
      }),
      { ...RUN_OPTIONS, examples: [[EXAMPLE_STEPS]] },
    );

    const unreachedCases = Object.entries(REQUIRED_CASES).filter(
      ([, isCase]) => !allOrders.some(isCase),
    );
    expect(unreachedCases.map(([name]) => name)).toEqual([]);
  });
});
