import type { CompassService } from '../../services/compass';

export type QiblaServices = { compass: CompassService };
