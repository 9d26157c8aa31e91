import type { Database } from '../database/database';
import type { Services } from '../services/services';

/** What every store is built from. */
export type StoreDeps = { services: Services; database: Database };
