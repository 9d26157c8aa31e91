import type { Instant, Zone } from '../utils/time/zone';

export type Clock = {
  now: () => Instant;
  /** The same object until the phone moves to another zone. */
  zone: () => Zone;
};
