import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ROUNDS } from '../../constants/rites';
import { SECOND_MS } from '../../constants/time';
import { progressOf } from '../../utils/guide/progress';
import { useKeepAwake } from '../useKeepAwake';
import { useConfirm } from '../useOverlays';
import { useServices } from '../useServices';
import { useStores } from '../useStores';
import { useProgress } from './useGuide';

/** Nobody walks a round this fast, so a second tap within it is probably a slip. */
const SLIP_MS = 15 * SECOND_MS;

export function useRoundCounter(key: string) {
  const { t } = useTranslation();
  const { clock, haptics } = useServices();
  const { guide } = useStores();
  const confirm = useConfirm();
  const { rounds, done } = useProgress((progress) => progressOf(progress, key));
  const lastTapAt = useRef(-Infinity);
  const [tappedTwice, setTappedTwice] = useState(false);

  useKeepAwake(!done);

  function count() {
    // Read from the store, because two taps can come before the next render.
    const reached = progressOf(guide.getState().progress, key).rounds + 1;
    if (reached > ROUNDS) return;
    guide.countRound(key);
    if (reached === ROUNDS) haptics.success();
    else haptics.tap();
    setTappedTwice(clock.now() - lastTapAt.current < SLIP_MS);
    lastTapAt.current = clock.now();
  }

  function forgetLastTap() {
    lastTapAt.current = -Infinity;
    setTappedTwice(false);
  }

  function undo() {
    guide.undoRound(key);
    forgetLastTap();
  }

  async function reset() {
    const question = t('guide.askReset', { returnObjects: true });
    if (!(await confirm({ ...question, destructive: true }))) return;
    guide.clear([key]);
    forgetLastTap();
  }

  return { rounds, done, tappedTwice, count, undo, reset };
}
