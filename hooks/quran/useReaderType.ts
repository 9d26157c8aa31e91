import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { LARGE_TEXT_SCALE, TYPE } from '../../constants/typography';
import { useStores } from '../useStores';
import { useTextScale } from '../useTheme';

/** How the verses are set, from the reader's settings and the phone's text size. */
export function useReaderType() {
  const { sizePercent, showsMeaning } = useStore(useStores().readerSettings);
  const phoneScale = Math.min(useTextScale(), TYPE.body.maxScale);
  const { width } = useWindowDimensions();
  const arabicZoom = sizePercent / 100;
  // Any larger, and a long Turkish word would not fit on a line.
  const meaningZoom = Math.min(arabicZoom, TYPE.body.maxScale / phoneScale);

  return {
    arabicZoom,
    meaningZoom,
    showsMeaning,
    stacked: Math.max(meaningZoom, 1) * phoneScale >= LARGE_TEXT_SCALE,
    /** Changes whenever every verse's height does. */
    layoutKey: [sizePercent, showsMeaning, phoneScale, width].join(),
  };
}
