import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { AmiriQuran_400Regular } from '@expo-google-fonts/amiri-quran/400Regular';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { ScheherazadeNew_400Regular } from '@expo-google-fonts/scheherazade-new/400Regular';
import { useFonts } from 'expo-font';
import { FONTS } from '../constants/typography';

/** True once text can be drawn. If a font fails to load, the system's stands in for it. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    ...MaterialCommunityIcons.font,
    [FONTS.regular]: Figtree_400Regular,
    [FONTS.semibold]: Figtree_600SemiBold,
    [FONTS.extrabold]: Figtree_800ExtraBold,
    [FONTS.arabic]: ScheherazadeNew_400Regular,
    [FONTS.quran]: AmiriQuran_400Regular,
  });
  return loaded || error !== null;
}
