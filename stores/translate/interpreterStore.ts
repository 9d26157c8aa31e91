import { nanoid } from 'nanoid/non-secure';
import { createStore } from 'zustand/vanilla';
import { MINUTE_MS } from '../../constants/time';
import { type Stop, stopAll } from '../../services/liveValue';
import { createLatestCall } from '../../utils/async/latestCall';
import { createSerialQueue } from '../../utils/async/serialQueue';
import { reverse, type Utterance } from '../../utils/translate/translation';
import type { GuestBackend } from '../online/guestBackend';
import type { StoreDeps } from '../storeDeps';
import { createSpeech, type SpeechFault } from './speech';
import { takeTurn, type TurnFault } from './spokenTurn';
import type { TranscriptStore } from './transcriptStore';
import type { TranslateSettingsStore } from './translateSettingsStore';

/** A phone that was put away in mid-conversation must not go on listening. */
const ABANDONED_MS = 3 * MINUTE_MS;

type Fault = TurnFault | SpeechFault | 'denied' | 'abandoned';

type Interpreter = {
  /** What was asked for: one held turn, a conversation, or one translation read aloud. */
  task: 'hold' | 'conversation' | 'aloud' | null;
  phase: 'opening' | 'listening' | 'translating' | 'speaking' | null;
  /** Whether it is the other person's turn, against the saved direction. */
  reversed: boolean;
  /** The microphone's level, in dBFS. */
  level: number;
  spokenId: string | null;
  fault: Fault | null;
};

type InterpreterDeps = StoreDeps & {
  guestBackend: GuestBackend;
  transcript: TranscriptStore;
  translateSettings: TranslateSettingsStore;
};

const AT_REST = { task: null, phase: null, level: -Infinity, spokenId: null, fault: null };

export function createInterpreterStore(deps: InterpreterDeps) {
  const { services, guestBackend, transcript, translateSettings } = deps;
  const { audio, clock, haptics, recorder } = services;
  const store = createStore<Interpreter>(() => ({ ...AT_REST, reversed: false }));
  const say = createSpeech(audio, guestBackend);
  // A task waits for the one before it to close the microphone.
  const enqueue = createSerialQueue();
  const running = createLatestCall();
  let endedByHand = false;

  function stop() {
    running.abort();
    store.setState(AT_REST);
  }

  function run(start: Partial<Interpreter>, work: (signal: AbortSignal) => Promise<Fault | null>) {
    const signal = running.start();
    endedByHand = false;
    store.setState({ ...AT_REST, ...start });
    void enqueue(async () => {
      const fault = signal.aborted ? null : await work(signal);
      if (!signal.aborted) store.setState({ ...AT_REST, fault });
    });
  }

  async function interpret(endsOnSilence: boolean, signal: AbortSignal): Promise<Fault | null> {
    const saved = translateSettings.getState().direction;
    const direction = store.getState().reversed ? reverse(saved) : saved;
    const endHush = audio.hush(stop);
    const outcome = await takeTurn(recorder, guestBackend, {
      direction,
      endsOnSilence,
      signal,
      isEndedByHand: () => endedByHand,
      onSending: () => store.setState({ phase: 'translating' }),
      onLevel(level) {
        if (store.getState().phase !== 'listening') haptics.tap();
        store.setState({ phase: 'listening', level });
      },
    }).finally(endHush);
    if (signal.aborted) return 'cancelled';
    if (typeof outcome === 'string') return outcome;

    const translation = { id: nanoid(), createdAt: clock.now(), ...direction, ...outcome };
    transcript.add(translation);
    store.setState({ phase: 'speaking', spokenId: translation.id });
    return say(translation, signal);
  }

  async function alternate(signal: AbortSignal): Promise<Fault | null> {
    let lastHeard = clock.now();
    while (clock.now() - lastHeard < ABANDONED_MS) {
      const fault = await interpret(true, signal);
      const heardNothing = fault === 'silence' || fault === 'noSpeech';
      if (signal.aborted || (fault && !heardNothing)) return fault;
      endedByHand = false;
      if (fault === 'noSpeech') store.setState({ fault });
      if (heardNothing) continue;
      lastHeard = clock.now();
      const reversed = !store.getState().reversed;
      store.setState({ phase: 'opening', reversed, spokenId: null, fault: null });
    }
    return 'abandoned';
  }

  const converse = () => run({ task: 'conversation', phase: 'opening' }, alternate);

  function swap() {
    const { task, reversed } = store.getState();
    store.setState({ reversed: !reversed });
    if (task === 'conversation') converse();
  }

  return {
    ...store,
    converse,
    hold: () => run({ task: 'hold', phase: 'opening' }, (signal) => interpret(false, signal)),
    readAloud: (utterance: Utterance) =>
      run({ task: 'aloud', spokenId: utterance.id }, (signal) => say(utterance, signal)),
    endTurn: () => {
      endedByHand = true;
    },
    swap,
    stop,
  };
}

type UpkeepDeps = StoreDeps & { interpreter: ReturnType<typeof createInterpreterStore> };

/** The microphone closes as soon as the app leaves the foreground. */
export function startInterpreterUpkeep({ services, interpreter }: UpkeepDeps): Stop {
  const stopWatching = services.device.active.subscribe((active) => {
    if (!active) interpreter.stop();
  });
  return stopAll([stopWatching, interpreter.stop]);
}
