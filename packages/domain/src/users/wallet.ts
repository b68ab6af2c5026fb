import type { RideClass, Service } from '../catalog/services.ts';
import type { OrderState } from '../orders/order-state.ts';

export const SIGNUP_BONUS = 10_000;

/** `GET /wallet` */
export interface Wallet {
  bonusBalance: number;
  /** Unpaid cancel fees that the next booking will collect. */
  outstandingFeeAmount: number;
}

/** The fields that name an order in a list of transactions. */
export interface OrderReference {
  service: Service;
  rideClass: RideClass | null;
  state: OrderState;
  dropoffLabel: string | null;
}

export type BonusReason = 'signup' | 'ride_reward' | 'ride_spend' | 'adjustment';

/** `GET /wallet/transactions` lists them newest first. `ride_spend` includes cancel fees. */
export interface BonusTransaction {
  id: string;
  userId: string;
  amount: number;
  reason: BonusReason;
  orderId: string | null;
  order: OrderReference | null;
  createdAt: string;
}
