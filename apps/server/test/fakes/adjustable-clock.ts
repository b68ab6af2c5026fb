import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';
import type { Clock } from '../../src/adapters/clock.ts';

/** The time of `baseClock` plus an offset. */
export class AdjustableClock implements Clock {
  readonly #baseClock: Clock;
  #offsetMs = 0;

  constructor(baseClock: Clock) {
    this.#baseClock = baseClock;
  }

  getTime(): Date {
    return new Date(this.#baseClock.getTime().getTime() + this.#offsetMs);
  }

  advanceTime(duration: Duration): void {
    this.#offsetMs += milliseconds(duration);
  }

  setTime(time: Date): void {
    this.#offsetMs = time.getTime() - this.#baseClock.getTime().getTime();
  }
}
