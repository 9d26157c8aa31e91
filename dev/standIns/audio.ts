import { createAudio } from '../../services/audio';
import type { Sound, SpeakerEvent } from '../../services/speaker';
import type { World } from '../world';

/** A silent speaker. A sound goes on until `report` ends it, and a stream stalls when offline. */
export function standInAudio(world: World) {
  /** Every sound that was started, oldest first. */
  const played: Sound[] = [];
  let current: { sound: Sound; report: (event: SpeakerEvent) => void } | null = null;
  let paused = false;

  function resume() {
    const own = current;
    paused = false;
    if (!own || ('url' in own.sound.source && !world.getState().online)) return;
    void Promise.resolve().then(() => {
      if (!paused) own.report('playing');
    });
  }

  const audio = createAudio({
    start(sound, report) {
      played.push(sound);
      current = { sound, report };
      resume();
    },
    resume,
    pause() {
      paused = true;
    },
    rest() {
      current = null;
    },
  });

  return {
    ...audio,
    played,
    /** The sound that can be heard now. */
    sounding: () => (paused ? null : (current?.sound ?? null)),
    report: (event: SpeakerEvent) => current?.report(event),
  };
}
