import type { Scenario } from './create-scenario.ts';
import { listStaffRouteCases } from './list-staff-route-cases.ts';
import { listUserRouteCases } from './list-user-route-cases.ts';

/** Returns one case per route, in a sequence in which each of them succeeds. */
export function listRouteCases(scenario: Scenario) {
  return [...listUserRouteCases(scenario), ...listStaffRouteCases(scenario)];
}
