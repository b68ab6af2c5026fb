import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import {
  calculateDistanceMeters,
  type ChatMessage,
  CITY_CENTER,
  type Coordinates,
  getRoutePoints,
  isTooEarlyToStart,
  type Order,
  type Page,
  type ScheduledJob,
  type SyncState,
} from '@mobility/domain';
import type { ServerDependencies } from '@mobility/server';
import { ApiClientError, type UserClient } from '@mobility/server/test';
import { noop } from 'es-toolkit';
import { match } from 'ts-pattern';
import type { City } from '../city/load-city.ts';
import { SimulatedVehicle } from './simulated-vehicle.ts';

const TICK_SECONDS = 2;
const CRUISE_RADIUS_METERS = 2000;
const CRUISE_METERS_PER_SECOND = 8;

/** A job is claimed at the second check that lists it, so that a person can claim it first. */
const TICKS_PER_JOB_CHECK = 15;

/** How long each state lasts, whatever the distance, and the action that ends it. */
const STAGES = {
  accepted: { seconds: 32, action: 'arrive' },
  arrived: { seconds: 12, action: 'start' },
  in_progress: { seconds: 60, action: 'complete' },
} as const;

type Stage = (typeof STAGES)[keyof typeof STAGES];
type Providers = Pick<ServerDependencies, 'clock' | 'routingProvider'>;

/** A driver who uses the public API: cruises, accepts every offer and completes it. */
export class SimulatedDriver {
  readonly #client: UserClient;
  readonly #city: City;
  readonly #providers: Providers;
  readonly #vehicle: SimulatedVehicle;
  #tickCount = 0;
  #stageKey = '';
  #stageStartTick = 0;
  #previousOfferOrderId: string | undefined;
  #previousJobOrderIds: string[] = [];

  constructor(client: UserClient, city: City, providers: Providers) {
    this.#client = client;
    this.#city = city;
    this.#providers = providers;
    this.#vehicle = new SimulatedVehicle(this.#getRandomCruisePoint());
  }

  async runSimulation(signal: AbortSignal): Promise<void> {
    await this.#client.setAvailability(true);
    while (!signal.aborted) {
      await this.runTick().catch((error: unknown) => {
        // The server rejects an action if the customer or another driver acted first.
        if (!(error instanceof ApiClientError)) {
          console.error(error);
        }
      });
      await setTimeout(TICK_SECONDS * 1000, undefined, { signal }).catch(noop);
    }
    await this.#client.setAvailability(false);
  }

  async runTick(): Promise<void> {
    this.#tickCount++;
    this.#vehicle.advancePosition(TICK_SECONDS);
    const { position, heading } = this.#vehicle;
    await this.#client.reportLocations([
      { ...position, heading, recordedAt: this.#providers.clock.getTime().toISOString() },
    ]);

    const { orders, offers } = await this.#client.get<SyncState>('/sync');
    if (orders[0]) {
      await this.#answerMessages(orders[0]);
      await this.#advanceOrder(orders[0]);
      return;
    }
    await this.#continueCruise();
    await this.#acceptOfferAfterDelay(offers[0]?.orderId);
    if (this.#tickCount % TICKS_PER_JOB_CHECK === 0) {
      await this.#claimJobs();
    }
  }

  #getRandomCruisePoint(): Coordinates {
    return this.#city.getRandomRoadPoint(CITY_CENTER, CRUISE_RADIUS_METERS, Math.random);
  }

  /** Drives at cruising speed, or as fast as it takes to arrive within `maxSeconds`. */
  async #startDrive(destination: Coordinates, maxSeconds = Infinity): Promise<void> {
    const origin = this.#vehicle.position;
    const route = await this.#providers.routingProvider.findRoute(
      { origin, destination },
      new AbortController().signal,
    );
    const distanceMeters = route?.distanceMeters ?? calculateDistanceMeters(origin, destination);
    this.#vehicle.followPath(
      route ? getRoutePoints(route) : [destination],
      Math.max(CRUISE_METERS_PER_SECOND, distanceMeters / maxSeconds),
    );
  }

  async #continueCruise(): Promise<void> {
    if (this.#stageKey !== '') {
      // An order can end in another city, so the way back is as fast as the trip.
      this.#stageKey = '';
      await this.#startDrive(this.#getRandomCruisePoint(), STAGES.in_progress.seconds);
    } else if (this.#vehicle.hasArrived()) {
      await this.#startDrive(this.#getRandomCruisePoint());
    }
  }

  /** Accepts at the second tick, so that the customer sees the search. */
  async #acceptOfferAfterDelay(orderId: string | undefined): Promise<void> {
    if (orderId && orderId === this.#previousOfferOrderId) {
      await this.#advanceOrder(await this.#client.transitionOrder(orderId, 'accept'));
    }
    this.#previousOfferOrderId = orderId;
  }

  async #claimJobs(): Promise<void> {
    const { items: jobs } = await this.#client.get<Page<ScheduledJob>>('/driver/jobs', {
      status: 'available',
    });
    const claimableJobs = jobs.filter(({ orderId }) => this.#previousJobOrderIds.includes(orderId));
    this.#previousJobOrderIds = jobs.map(({ orderId }) => orderId);
    await Promise.all(
      claimableJobs.map(({ orderId }) => this.#client.transitionOrder(orderId, 'claim')),
    );
  }

  async #answerMessages(order: Order): Promise<void> {
    const path = `/orders/${order.id}/messages`;
    const { items: messages } = await this.#client.get<Page<ChatMessage>>(path, { limit: 1 });
    if (messages[0]?.senderId === order.customerId) {
      await this.#client.post(`${path}/read`);
      await this.#client.post(path, { id: randomUUID(), text: 'За, ойлголоо. OK!' });
    }
  }

  async #advanceOrder(order: Order): Promise<void> {
    const [stage, nextStop] = match(order.state)
      .returnType<[Stage, Coordinates | null]>()
      .with('accepted', () => [STAGES.accepted, order.pickup])
      .with('arrived', () => [STAGES.arrived, null])
      .otherwise(() => [STAGES.in_progress, order.dropoff]);

    const stageKey = JSON.stringify([order.id, order.state, nextStop]);
    if (stageKey !== this.#stageKey) {
      this.#stageKey = stageKey;
      this.#stageStartTick = this.#tickCount;
      await this.#startDrive(nextStop ?? this.#vehicle.position, stage.seconds);
      return;
    }

    const hasStageTimeElapsed =
      (this.#tickCount - this.#stageStartTick) * TICK_SECONDS >= stage.seconds;
    const isStageComplete = nextStop ? this.#vehicle.hasArrived() : hasStageTimeElapsed;
    const isTooEarly =
      stage.action === 'start' &&
      order.scheduledAt !== null &&
      isTooEarlyToStart(new Date(order.scheduledAt), this.#providers.clock.getTime());
    if (isStageComplete && !isTooEarly) {
      await this.#client.transitionOrder(order.id, stage.action);
    }
  }
}
