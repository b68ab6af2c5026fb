import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { omit } from 'es-toolkit';
import type { RequestError } from '../../../api/request-error.ts';
import { orderRemoved } from '../../../state/orders-slice.ts';
import type { ProvisionalFare } from './calculate-provisional-fare.ts';

declare module '../../../api/app-thunk.ts' {
  interface StoreState {
    driverOutbox: OutboxState;
  }
}

export type StepAction = 'arrive' | 'start' | 'complete';

export interface QueuedStep {
  orderId: string;
  action: StepAction;
  /** In server time. */
  occurredAt: string;
  idempotencyKey: string;
  /** How many fixes of the trip trace the server must store before this step. */
  precedingFixCount: number;
}

interface OutboxState {
  /** Undelivered steps, oldest first. */
  steps: QueuedStep[];
  /** By order id. Kept after the delivery, for comparison with the server's fare. */
  provisionalFares: Record<string, { fare: ProvisionalFare; isDismissed: boolean }>;
  /** The latest order whose cancellation reached the server before a step. */
  conflictOrderId: string | null;
}

const initialState: OutboxState = { steps: [], provisionalFares: {}, conflictOrderId: null };

function removeStep(state: OutboxState, { idempotencyKey }: QueuedStep): void {
  state.steps = state.steps.filter((step) => step.idempotencyKey !== idempotencyKey);
}

export const driverOutboxSlice = createSlice({
  name: 'driverOutbox',
  initialState,
  reducers: {
    stepQueued(
      state,
      {
        payload: { step, fare },
      }: PayloadAction<{ step: QueuedStep; fare: ProvisionalFare | null }>,
    ) {
      state.steps.push(step);
      if (fare) {
        state.provisionalFares[step.orderId] = { fare, isDismissed: false };
      }
    },
    stepDelivered(state, { payload: step }: PayloadAction<QueuedStep>) {
      removeStep(state, step);
    },
    stepRejected(
      state,
      { payload: { step, error } }: PayloadAction<{ step: QueuedStep; error: RequestError }>,
    ) {
      removeStep(state, step);
      if (error.code === 'order_cancelled') {
        state.conflictOrderId = step.orderId;
      }
    },
    provisionalFareDismissed(state, { payload: orderId }: PayloadAction<string>) {
      const entry = state.provisionalFares[orderId];
      if (entry) {
        entry.isDismissed = true;
      }
    },
  },
  extraReducers: (builder) =>
    builder.addCase(orderRemoved, (state, { payload: orderId }) => {
      state.provisionalFares = omit(state.provisionalFares, [orderId]);
    }),
  selectors: {
    selectQueuedSteps: (state) => state.steps,
    selectHasUndeliveredSteps: (state) => state.steps.length > 0,
    selectProvisionalFares: (state) => state.provisionalFares,
    selectConflictOrderId: (state) => state.conflictOrderId,
  },
});

export const { stepQueued, stepDelivered, stepRejected, provisionalFareDismissed } =
  driverOutboxSlice.actions;
export const {
  selectQueuedSteps,
  selectHasUndeliveredSteps,
  selectProvisionalFares,
  selectConflictOrderId,
} = driverOutboxSlice.selectors;
