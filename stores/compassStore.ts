import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '../constants/time';
import type { Stop } from '../services/liveValue';
import type { Services } from '../services/services';
import { earthField, type EarthField } from '../utils/compass/earthField';
import { type Reading, readingOf, smoothReading } from '../utils/compass/reading';
import { type CompassSample, levelSample } from '../utils/compass/sample';
import { compassStatus, type CompassStatus } from '../utils/compass/status';
import type { Coordinates } from '../utils/geo/coordinates';

/** A sensor that is quiet for this long counts as missing, so that no frozen needle is trusted. */
const SILENCE_MS = 1.5 * SECOND_MS;

type CompassState = { status: CompassStatus; reading: Reading | null };

const WAITING: CompassState = { status: 'waiting', reading: null };
const ABSENT: CompassState = { status: 'absent', reading: null };

/** One screen's compass. It changes with every sample, so select from it with care. */
export function createCompassStore({ clock, compass, device }: Services) {
  const store = createStore(() => WAITING);
  let earth: EarthField | null = null;
  let systemError = 0;

  function takeSample(sample: CompassSample): void {
    const measured = levelSample(sample, device.system);
    if (!measured || !earth) return;
    const before = store.getState();
    const reading = smoothReading(before.reading, readingOf(measured, earth, sample.atMs));
    store.setState({ reading, status: compassStatus(reading, systemError, before.status) });
  }

  function watchSensors(): Stop {
    let stopped = false;
    void compass.isPresent().then((present) => {
      if (!present && !stopped) store.setState(ABSENT);
    });

    let lastChecked: Reading | null = null;
    const silenceCheck = setInterval(() => {
      if (store.getState().reading === lastChecked) store.setState(ABSENT);
      lastChecked = store.getState().reading;
    }, SILENCE_MS);

    const stopSamples = compass.watchSamples(takeSample);
    return () => {
      stopped = true;
      clearInterval(silenceCheck);
      stopSamples();
      store.setState(WAITING);
    };
  }

  function watchSystemError(): Stop {
    const stop = compass.watchSystemError((degrees) => {
      systemError = degrees;
    });
    return () => {
      stop();
      systemError = 0;
    };
  }

  function standAt(position: Coordinates): void {
    earth = earthField(position, clock.now());
  }

  return { ...store, standAt, watchSensors, watchSystemError };
}

export type CompassStore = ReturnType<typeof createCompassStore>;
