import { createStore } from 'zustand/vanilla';
import type { Recorder, Take } from '../../services/recorder';
import type { World } from '../world';
import { standInPermission } from './permission';

const ROOM_DB = -58;
/** A few syllables, and a breath. */
const VOICE_DB = [-24, -16, -19, -27, -15, -18, -30, -21, -17, -26, -52, -56, -54];

/** A microphone that hears the levels that it is fed, and after them the `speaking` knob. */
export function standInRecorder(world: World) {
  const status = createStore(() => ({ open: false, filesKept: 0 }));
  const fed: (number | null)[] = [];

  function openTake(): Take {
    let step = 0;
    status.setState(({ filesKept }) => ({ open: true, filesKept: filesKept + 1 }));
    return {
      level() {
        if (fed.length > 0) return fed.shift() ?? null;
        return world.getState().speaking ? (VOICE_DB[step++ % VOICE_DB.length] ?? null) : ROOM_DB;
      },
      finish() {
        status.setState({ open: false });
        return Promise.resolve(new File(['sample'], 'speech.m4a', { type: 'audio/mp4' }));
      },
      discard() {
        status.setState(({ filesKept }) => ({ open: false, filesKept: filesKept - 1 }));
        return Promise.resolve();
      },
    };
  }

  const recorder: Recorder = {
    ...standInPermission(world, 'microphone'),
    start: () =>
      world.getState().microphone === 'granted' && !status.getState().open
        ? Promise.resolve(openTake())
        : Promise.reject(new Error('The microphone is not allowed, or is already open.')),
  };

  return { ...recorder, status, feed: (levels: (number | null)[]) => fed.push(...levels) };
}
