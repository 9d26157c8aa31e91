import type { Countdown } from '../../services/countdown';
import type { ExactAlarms } from '../../services/exactAlarms';
import type { Media } from '../../utils/media/media';

export type BuildServices = { countdown: Countdown; exactAlarms: ExactAlarms; media: Media };
