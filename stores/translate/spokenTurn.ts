import type { TranslateReply } from '../../api/contract';
import type { Failure } from '../../services/backend';
import type { Recorder, Take } from '../../services/recorder';
import { hear, LEVEL_STEP_MS, mayHoldSpeech } from '../../utils/translate/endOfSpeech';
import type { Direction } from '../../utils/translate/translation';
import type { GuestBackend } from '../online/guestBackend';

/** `silence` sent nothing; `noSpeech` is the server's word on a recording that was sent. */
export type TurnFault = Failure | 'silence' | 'microphone';

type Turn = {
  direction: Direction;
  /** False while a finger holds the turn open. */
  endsOnSilence: boolean;
  isEndedByHand: () => boolean;
  onLevel: (level: number) => void;
  onSending: () => void;
  signal: AbortSignal;
};

function listen(take: Take, turn: Turn): Promise<'speech' | TurnFault> {
  const levels: number[] = [];
  return new Promise((resolve) => {
    const timer = setInterval(read, LEVEL_STEP_MS);
    const cancel = () => end('cancelled');
    turn.signal.addEventListener('abort', cancel);
    if (turn.signal.aborted) cancel();

    function end(outcome: 'speech' | TurnFault) {
      clearInterval(timer);
      turn.signal.removeEventListener('abort', cancel);
      resolve(outcome);
    }

    function read() {
      const level = take.level();
      if (level === null) {
        end('microphone');
        return;
      }
      levels.push(level);
      turn.onLevel(level);
      if (turn.isEndedByHand()) {
        end(mayHoldSpeech(levels) ? 'speech' : 'silence');
        return;
      }
      const { spoke, finished, outOfTime } = hear(levels);
      if (outOfTime || (finished && turn.endsOnSilence)) end(spoke ? 'speech' : 'silence');
    }
  });
}

/** Records one speaker and translates them. The microphone is closed and the file gone after it. */
export async function takeTurn(
  recorder: Recorder,
  backend: GuestBackend,
  turn: Turn,
): Promise<TranslateReply | TurnFault> {
  const take = await recorder.start().catch(() => null);
  if (!take) return 'microphone';
  try {
    const heard = await listen(take, turn);
    if (heard !== 'speech') return heard;
    turn.onSending();
    const audio = await take.finish().catch(() => null);
    if (!audio) return 'microphone';
    const reply = await backend.translate({ audio, ...turn.direction }, turn.signal);
    return reply.ok ? reply.value : reply.failure;
  } finally {
    await take.discard();
  }
}
