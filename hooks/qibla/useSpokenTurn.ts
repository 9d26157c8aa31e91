import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { SECOND_MS } from '../../constants/time';
import { isWorthSaying, type Turn } from '../../utils/compass/turn';

/** Long enough for a screen reader to finish one instruction. */
const SPEECH_GAP_MS = 2 * SECOND_MS;

/** Has a screen reader say the turn, but only when it has changed enough to act on. */
export function useSpokenTurn(turn: Turn | null): void {
  const { t } = useTranslation();
  const latest = useRef(turn);
  const isKnown = turn !== null;

  useEffect(() => {
    latest.current = turn;
  }, [turn]);

  useEffect(() => {
    if (!isKnown) return;
    let said: Turn | null = null;
    const timer = setInterval(() => {
      if (!latest.current || !isWorthSaying(latest.current, said)) return;
      said = latest.current;
      AccessibilityInfo.announceForAccessibility(t(`qibla.turn.${said.way}`, said));
    }, SPEECH_GAP_MS);
    return () => clearInterval(timer);
  }, [isKnown, t]);
}
