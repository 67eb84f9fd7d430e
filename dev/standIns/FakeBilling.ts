import type { Clock } from '../../src/services/clock.service';

export class FakeBilling {
  constructor(readonly clock: Clock) {}
}
