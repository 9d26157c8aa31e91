import type { LiveValue } from './liveValue';

export type Network = {
  /** Whether the phone has a connection. A hotel's login page still counts as one. */
  online: LiveValue<boolean>;
};
