import type {
  BonusTransaction,
  CreateOrderRequest,
  Driver,
  Estimate,
  EstimateRequest,
  LocationFix,
  Offer,
  Order,
  OrderAction,
  Page,
  SignInResult,
  TransitionRequest,
  Wallet,
} from '@mobility/domain';
import { ApiClient, type WriteOptions } from './api-client.ts';
import { RealtimeClient } from './realtime-client.ts';

type TransitionFields = Omit<TransitionRequest, 'action'>;

/** A signed-in customer or driver. */
export class UserClient extends ApiClient {
  readonly id: string;
  readonly phone: string;

  constructor(
    serverUrl: string,
    { token, user }: { token: string; user: Pick<SignInResult['user'], 'id' | 'phone'> },
  ) {
    super(serverUrl, token);
    this.id = user.id;
    this.phone = user.phone;
  }

  /** Returns a client with the same session for another instance. */
  withServer(server: { url: string }) {
    return new UserClient(server.url, { token: this.token, user: this });
  }

  connectRealtime() {
    return RealtimeClient.connect(this.serverUrl, this.token);
  }

  getWallet() {
    return this.get<Wallet>('/wallet');
  }

  async listBonusTransactions() {
    return (await this.get<Page<BonusTransaction>>('/wallet/transactions')).items;
  }

  createEstimate(request: EstimateRequest) {
    return this.post<Estimate>('/estimate', request);
  }

  createOrder(request: CreateOrderRequest, options?: WriteOptions) {
    return this.post<Order>('/orders', request, options);
  }

  getOrder(orderId: string) {
    return this.get<Order>(`/orders/${orderId}`);
  }

  transitionOrder(
    orderId: string,
    action: OrderAction,
    fields?: TransitionFields,
    options?: WriteOptions,
  ) {
    return this.post<Order>(`/orders/${orderId}/transition`, { action, ...fields }, options);
  }

  cancelOrder(orderId: string, fields?: TransitionFields) {
    return this.transitionOrder(orderId, 'cancel', fields);
  }

  setAvailability(online: boolean) {
    return this.put<Driver>('/driver/availability', { online });
  }

  reportLocations(locations: LocationFix[]) {
    return this.post('/driver/locations', { locations });
  }

  async listOffers() {
    return (await this.get<Page<Offer>>('/driver/offers')).items;
  }
}
