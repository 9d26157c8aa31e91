import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { SECOND_MS } from '../../constants/time';
import { isWorthSaying, type Turn, turnToward } from '../../utils/compass/turn';
import type { Compass } from './useCompass';

/** Long enough for a screen reader to finish one instruction. */
const SPEECH_GAP_MS = 2 * SECOND_MS;

/**
 * Which way to turn to face a bearing, or null unless the compass is reliable. It renders its
 * caller only when the words change.
 */
export function useTurn({ store }: Compass, bearing: number): Turn | null {
  const shown = useRef<Turn | null>(null);
  return useStore(store, ({ status, reading }) => {
    const isKnown = reading && status === 'reliable';
    shown.current = isKnown ? turnToward(bearing, reading.heading, shown.current) : null;
    return shown.current;
  });
}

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
