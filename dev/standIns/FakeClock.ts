import type { Clock } from '../../src/services/clock.service';

/** A running clock with an adjustable offset from the system time. */
export class FakeClock implements Clock {
  constructor(public offsetMs = 0) {}

  getNow = (): Date => new Date(Date.now() + this.offsetMs);

  /** A string without a time zone, such as "2027-01-12T13:00", is local time. */
  setNow(now: Date | string): void {
    this.offsetMs = new Date(now).getTime() - Date.now();
  }
}
