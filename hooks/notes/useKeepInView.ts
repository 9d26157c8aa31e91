import { useCallback, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { type Band, offsetToShow } from '../../utils/layout/offsetToShow';

/**
 * Keeps one band of a scroll view showing while the band grows or the keyboard shrinks the view.
 * React Native does this for a focused input on Android, but not on iOS.
 */
export function useKeepInView() {
  const scrollRef = useRef<ScrollView>(null);
  const kept = useRef<Band | null>(null);
  const visible = useRef<Band>({ y: 0, height: 0 });
  const [viewHeight, setViewHeight] = useState<number>();

  const keepInView = useCallback((band: Band | null) => {
    kept.current = band;
    if (band) scrollRef.current?.scrollTo({ y: offsetToShow(band, visible.current) });
  }, []);

  const scrollProps = {
    scrollEventThrottle: 16,
    onScroll({ nativeEvent }) {
      visible.current.y = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      visible.current.height = nativeEvent.layout.height;
      setViewHeight(nativeEvent.layout.height);
      keepInView(kept.current);
    },
    onContentSizeChange: () => keepInView(kept.current),
  } satisfies ScrollViewProps;

  return { scrollRef, scrollProps, viewHeight, keepInView };
}
