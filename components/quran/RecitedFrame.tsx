import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { RADIUS, SPACE } from '../../constants/layout';
import { GILDING, PARCHMENTS } from '../../constants/quran';
import { useStores } from '../../hooks/useStores';
import { useLight } from '../../hooks/useTheme';
import type { Track } from '../../utils/quran/tracks';

type RecitedFrameProps = Track & { children: ReactNode };

/** Lights up while its verse is recited. Each frame watches for itself, so the list never renders. */
export function RecitedFrame({ surah, verse, children }: RecitedFrameProps) {
  const { highlight } = PARCHMENTS[useLight()];
  const recited = useStore(
    useStores().recitation,
    ({ track }) => track?.surah === surah && track.verse === verse,
  );
  return (
    <View
      testID={`${recited ? 'recited' : 'verse'}-${verse}`}
      style={[styles.frame, recited && { backgroundColor: highlight, borderColor: GILDING.edge }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    padding: SPACE.xs,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.card,
  },
});
