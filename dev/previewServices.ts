import { createAudio } from '../services/audio';
import { bundledMedia } from '../services/phone/media';
import { connectSqlite } from '../services/phone/sqlite';
import { previewBackend } from './previewBackend';
import { createStandIns } from './standIns';
import { browserSpeaker } from './standIns/browserSpeaker';
import { previewRecorder } from './standIns/previewRecorder';
import type { World } from './world';

/** The tests' stand-ins, except where a browser can do the real thing. */
export function createPreviewServices(world: World) {
  return {
    ...createStandIns(world, connectSqlite),
    audio: createAudio(browserSpeaker()),
    backend: previewBackend(world),
    media: bundledMedia(),
    recorder: previewRecorder(world),
  };
}

export type PreviewServices = ReturnType<typeof createPreviewServices>;
