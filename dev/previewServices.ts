import { connectSqlite } from '../services/phone/sqlite';
import { accessPreview } from '../wiring/access/preview';
import { alertsPreview } from '../wiring/alerts/preview';
import { buildPreview } from '../wiring/build/preview';
import { guidePreview } from '../wiring/guide/preview';
import { hotelPreview } from '../wiring/hotel/preview';
import { onlinePreview } from '../wiring/online/preview';
import { qiblaPreview } from '../wiring/qibla/preview';
import { quranPreview } from '../wiring/quran/preview';
import { createStandIns } from './standIns';
import type { World } from './world';

export function createPreviewServices(world: World) {
  return {
    ...createStandIns(world, connectSqlite),
    ...accessPreview(world),
    ...onlinePreview(world),
    ...buildPreview(world),
    ...alertsPreview(world),
    ...guidePreview(world),
    ...hotelPreview(world),
    ...qiblaPreview(world),
    ...quranPreview(world),
  };
}

export type PreviewServices = ReturnType<typeof createPreviewServices>;
