export const FONTS = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  extrabold: 'Figtree_800ExtraBold',
  arabic: 'ScheherazadeNew_400Regular',
  quran: 'AmiriQuran_400Regular',
} as const;

type TypeStyle = {
  font: string;
  size: number;
  /** Line height as a multiple of the size. */
  leading: number;
  /** How far the phone's text size may enlarge it. Type that starts large needs less. */
  maxScale: number;
};

export const TYPE = {
  tab: { font: FONTS.semibold, size: 13, leading: 1.2, maxScale: 1 },
  secondary: { font: FONTS.regular, size: 14, leading: 1.4, maxScale: 2 },
  label: { font: FONTS.semibold, size: 14, leading: 1.4, maxScale: 2 },
  body: { font: FONTS.regular, size: 16, leading: 1.45, maxScale: 2 },
  strong: { font: FONTS.semibold, size: 16, leading: 1.35, maxScale: 2 },
  cardTitle: { font: FONTS.semibold, size: 18, leading: 1.3, maxScale: 1.8 },
  time: { font: FONTS.extrabold, size: 22, leading: 1.25, maxScale: 1.6 },
  title: { font: FONTS.extrabold, size: 24, leading: 1.25, maxScale: 1.45 },
  countdown: { font: FONTS.extrabold, size: 36, leading: 1.2, maxScale: 1.4 },
  display: { font: FONTS.extrabold, size: 56, leading: 1.15, maxScale: 1.2 },
  arabic: { font: FONTS.arabic, size: 28, leading: 1.9, maxScale: 1.5 },
  quran: { font: FONTS.quran, size: 26, leading: 2.5, maxScale: 1.5 },
} as const satisfies Record<string, TypeStyle>;

export type TypeVariant = keyof typeof TYPE;

/** From this text size on, things that stand side by side are stacked. */
export const LARGE_TEXT_SCALE = 1.3;
