import { refikSystem } from '../../modules/refik-system';
import type { ExactAlarms } from '../exactAlarms';

export const phoneExactAlarms: ExactAlarms = {
  areAllowed: () => refikSystem()?.canScheduleExactAlarms?.() ?? true,
  openSettings: async () => refikSystem()?.openExactAlarmSettings?.(),
};
