export const ORDER_STATES = [
  'scheduled',
  'searching',
  'accepted',
  'arrived',
  'in_progress',
  'completed',
  'cancelled',
  'expired',
] as const;
export type OrderState = (typeof ORDER_STATES)[number];

/** States in which a driver is working on the order. */
export const ACTIVE_STATES: readonly OrderState[] = ['accepted', 'arrived', 'in_progress'];

/** States in which the order has not ended. */
const OPEN_STATES: readonly OrderState[] = ['scheduled', 'searching', ...ACTIVE_STATES];

export const ORDER_ACTIONS = [
  'claim',
  'release',
  'accept',
  'decline',
  'arrive',
  'start',
  'complete',
  'cancel',
  'reportNoShow',
] as const;
export type OrderAction = (typeof ORDER_ACTIONS)[number];

export type OrderRole = 'customer' | 'driver';

type Transitions = Partial<Record<OrderAction, Partial<Record<OrderState, OrderState>>>>;

/**
 * The next state by role, action and current state. Dispatch makes the remaining transitions at
 * their deadlines: `scheduled` to `accepted` or `searching`, and `searching` to `expired`.
 */
const TRANSITIONS: Record<OrderRole, Transitions> = {
  customer: {
    cancel: {
      scheduled: 'cancelled',
      searching: 'cancelled',
      accepted: 'cancelled',
      arrived: 'cancelled',
    },
  },
  driver: {
    claim: { scheduled: 'scheduled' },
    release: { scheduled: 'scheduled' },
    accept: { searching: 'accepted' },
    decline: { searching: 'searching' },
    arrive: { accepted: 'arrived' },
    start: { arrived: 'in_progress' },
    complete: { in_progress: 'completed' },
    cancel: { accepted: 'searching', arrived: 'searching' },
    reportNoShow: { arrived: 'cancelled' },
  },
};

export function canRolePerform(role: OrderRole, action: OrderAction): boolean {
  return action in TRANSITIONS[role];
}

/** Returns undefined if `role` cannot apply `action` in `state`. */
export function getNextState(
  state: OrderState,
  role: OrderRole,
  action: OrderAction,
): OrderState | undefined {
  return TRANSITIONS[role][action]?.[state];
}

export function isActiveState(state: OrderState): boolean {
  return ACTIVE_STATES.includes(state);
}

export function isOpenState(state: OrderState): boolean {
  return OPEN_STATES.includes(state);
}
