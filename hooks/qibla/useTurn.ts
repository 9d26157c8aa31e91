import { useRef } from 'react';
import { useStore } from 'zustand';
import { type Turn, turnToward } from '../../utils/compass/turn';
import type { Compass } from './useCompass';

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
