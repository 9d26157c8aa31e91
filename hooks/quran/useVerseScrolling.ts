import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SECOND_MS } from '../../constants/time';
import { isSounding } from '../../stores/quran/recitationStore';
import { BASMALA } from '../../utils/quran/tracks';
import type { ReaderVerse } from '../../utils/quran/verses';
import { useInSight } from '../useInSight';
import { useWrite } from '../useOverlays';
import { useServices } from '../useServices';
import { useStores } from '../useStores';

/** Long enough for a fling to come to rest. */
const HANDS_OFF_MS = 3 * SECOND_MS;

/** A verse with less than this left on the screen has been read. */
const LAST_LINE = 48;

export type VerseListRef = RefObject<FlashListRef<ReaderVerse> | null>;

function verseAtTop(list: FlashListRef<ReaderVerse>, offset: number): number {
  const index = Math.max(list.getFirstVisibleIndex(), 0);
  const { y = 0, height = 0 } = list.getLayout(index) ?? {};
  const left = list.getFirstItemOffset() + y + height - offset;
  return left < LAST_LINE && list.getLayout(index + 1) ? index + 2 : index + 1;
}

function isWhollyInView(list: FlashListRef<ReaderVerse>, index: number): boolean {
  const { y = 0, height = 0 } = list.getLayout(index) ?? {};
  const top = list.getFirstItemOffset() + y - list.getAbsoluteLastScrollOffset();
  return top >= 0 && top + height <= list.getWindowSize().height;
}

/** Whether the verse is on the screen or next to come. If not, the pilgrim is reading elsewhere. */
function isAtHand(list: FlashListRef<ReaderVerse>, verse: number): boolean {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  return verse > startIndex && verse <= endIndex + 2;
}

/** Remembers the verse that is scrolled to, and follows the recitation when no finger objects. */
export function useVerseScrolling(surah: number, listRef: VerseListRef) {
  const { clock } = useServices();
  const { reading, recitation } = useStores();
  const write = useWrite();
  const inSight = useInSight();
  const animated = !useReducedMotion();
  const heldUntil = useRef(0);

  const showRecited = useCallback(() => {
    const { track } = recitation.getState();
    const list = listRef.current;
    if (!list || track?.surah !== surah) return;
    const index = track.verse - 1;
    if (track.verse === BASMALA) list.scrollToTop({ animated });
    else if (!isWhollyInView(list, index)) void list.scrollToIndex({ index, animated });
  }, [animated, listRef, recitation, surah]);

  const movedOutOfSight = useRef(false);
  useEffect(() => {
    if (inSight && movedOutOfSight.current) showRecited();
    movedOutOfSight.current = false;

    return recitation.subscribe(({ track }, before) => {
      if (!track || track === before.track || !listRef.current) return;
      movedOutOfSight.current = !inSight;
      const free = inSight && clock.now() >= heldUntil.current;
      if (free && isAtHand(listRef.current, track.verse)) showRecited();
    });
  }, [clock, inSight, listRef, recitation, showRecited]);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const list = listRef.current;
    if (!list) return;
    // The recited verse is the position while it sounds, or is paused on the screen.
    const recited = recitation.getState();
    const { track } = recited;
    if (track?.surah === surah && (isSounding(recited) || isAtHand(list, track.verse))) return;

    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const verse = verseAtTop(list, contentOffset.y);

    // The last verses cannot reach the top, so at the foot a later position stands.
    const { position } = reading.getState();
    const atFoot = contentOffset.y + layoutMeasurement.height > contentSize.height - LAST_LINE;
    if (atFoot && position?.surah === surah && position.verse > verse) return;
    void write(reading.mark({ surah, verse }));
  }

  return {
    showRecited,
    handlers: {
      onScroll,
      onScrollBeginDrag: () => {
        heldUntil.current = Infinity;
      },
      onScrollEndDrag: () => {
        heldUntil.current = clock.now() + HANDS_OFF_MS;
      },
    },
  };
}
