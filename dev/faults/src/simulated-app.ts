import {
  isOpenState,
  type Order,
  type ServerEvent,
  type SyncState,
  type TransitionRequest,
} from '@mobility/domain';
import { RealtimeClient, type UserClient } from '@mobility/server/test';
import { FaultyClient } from './faulty-client.ts';
import { type RunContext, selectServerUrl, waitForDelay } from './run-context.ts';

const SYNC_INTERVAL_MS = 3000;
const RECONNECT_DELAY_MS = 200;

/** Holds a user's orders and offers, and keeps them current by the protocol in docs/api.md. */
export class SimulatedApp {
  readonly user: UserClient;
  readonly client: FaultyClient;
  readonly ordersById = new Map<string, Order>();
  offeredOrderIds = new Set<string>();
  readonly #context: RunContext;
  #connection: RealtimeClient | null = null;

  constructor(context: RunContext, user: UserClient) {
    this.user = user;
    this.client = new FaultyClient(context, user.token);
    this.#context = context;
  }

  /** Rejects when the run's signal aborts. */
  maintainState(): Promise<never> {
    return Promise.race([this.#maintainConnection(), this.#pollState()]);
  }

  findOpenOrder(): Order | undefined {
    return [...this.ordersById.values()].find((order) => isOpenState(order.state));
  }

  dropSocket(): void {
    this.#connection?.socket.terminate();
  }

  receiveOrder(order: Order): void {
    if (order.version > (this.ordersById.get(order.id)?.version ?? 0)) {
      this.ordersById.set(order.id, order);
    }
  }

  async transitionOrder(orderId: string, request: TransitionRequest): Promise<void> {
    const outcome = await this.client.post<Order | null>(`/orders/${orderId}/transition`, request);
    if (!outcome.isAcknowledged) {
      await this.#refreshOrder(orderId);
      return;
    }
    const response = outcome.body;
    this.#context.history.writes.push({
      userId: this.user.id,
      orderId,
      action: request.action,
      response,
    });
    if (response) {
      this.receiveOrder(response);
    } else {
      this.ordersById.delete(orderId);
    }
  }

  async #maintainConnection(): Promise<never> {
    for (;;) {
      const serverUrl = await selectServerUrl(this.#context);
      this.#connection = await RealtimeClient.connect(serverUrl, this.user.token).catch(() => null);
      if (this.#connection) {
        this.#connection.socket.on('message', (frame: Buffer) =>
          this.#handleEvent(JSON.parse(frame.toString()) as ServerEvent),
        );
        await Promise.all([this.#syncState(), this.#connection.closed]);
        this.#context.history.countEvent('Dropped WebSockets');
      }
      await waitForDelay(this.#context, RECONNECT_DELAY_MS);
    }
  }

  async #pollState(): Promise<never> {
    for (;;) {
      await waitForDelay(this.#context, SYNC_INTERVAL_MS);
      await this.#syncState();
    }
  }

  #handleEvent(event: ServerEvent): void {
    if (event.type === 'order') {
      this.receiveOrder(event.order);
    } else if (event.type === 'offer') {
      this.offeredOrderIds.add(event.offer.orderId);
    } else if (event.type === 'offerWithdrawn') {
      this.offeredOrderIds.delete(event.orderId);
    }
  }

  async #syncState(): Promise<void> {
    const outcome = await this.client.get<SyncState>('/sync');
    if (!outcome.isAcknowledged) {
      return;
    }
    const { orders, offers } = outcome.body;
    orders.forEach((order) => this.receiveOrder(order));
    this.offeredOrderIds = new Set(offers.map((offer) => offer.orderId));
    const openOrder = this.findOpenOrder();
    if (openOrder && !orders.some((order) => order.id === openOrder.id)) {
      await this.#refreshOrder(openOrder.id);
    }
  }

  async #refreshOrder(orderId: string): Promise<void> {
    const previousOrder = this.ordersById.get(orderId);
    const outcome = await this.client.get<Order>(`/orders/${orderId}`);
    if (outcome.isAcknowledged) {
      this.receiveOrder(outcome.body);
    } else if (this.ordersById.get(orderId) === previousOrder) {
      this.ordersById.delete(orderId);
    }
  }
}
