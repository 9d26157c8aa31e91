import { useState } from 'react';
import type { VerseListRef } from './useVerseScrolling';

const MOST_ATTEMPTS = 4;

/**
 * Opens the list at a verse. `initialScrollIndex` goes by estimated heights, and verses differ so
 * much that it can miss by a hundred of them. So this scrolls, measures and corrects.
 */
export function useLanding(listRef: VerseListRef, verse: number) {
  const [landed, setLanded] = useState(verse === 1);

  async function land() {
    const list = listRef.current;
    const index = verse - 1;
    for (let attempt = 0; list && attempt < MOST_ATTEMPTS; attempt += 1) {
      const before = list.getAbsoluteLastScrollOffset();
      await list.scrollToIndex({ index, animated: false });
      const offset = list.getAbsoluteLastScrollOffset();
      const target = list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0);
      if (offset === before || Math.abs(offset - target) <= 1) break;
    }
    setLanded(true);
  }

  return { landed, onLoad: landed ? undefined : () => void land() };
}
