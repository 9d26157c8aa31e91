import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, pass } from './app';

/** FlashList's test set-up makes every row this high. */
const ROW_HEIGHT = 100;

export async function openReader(place, knobs = {}) {
  const phone = await openApp({ path: `quran/${place}`, ...knobs });
  await pass(500);
  await pass(1000);
  return phone;
}

/** The recordings that were started, as `SSSVVV`. */
export function recited(phone) {
  return phone.services.audio.played.map(({ source }) => source.url?.slice(-10, -4));
}

export async function scrollToVerse(verse, verseCount = 286) {
  fireEvent.scroll(screen.getByTestId('verses'), {
    nativeEvent: {
      contentOffset: { x: 0, y: (verse - 1) * ROW_HEIGHT },
      contentSize: { width: 400, height: verseCount * ROW_HEIGHT },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  await pass(200);
}
