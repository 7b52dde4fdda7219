/** Each weight is its own family, because Android ignores `fontWeight` on a loaded font. */
export const fontFamilies = {
  regular: 'SourceSans3_400Regular',
  semibold: 'SourceSans3_600SemiBold',
  bold: 'SourceSans3_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

interface TextVariantStyle {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
}

export const textVariants = {
  speed: { fontSize: 72, lineHeight: 84, weight: 'bold' },
  hero: { fontSize: 56, lineHeight: 68, weight: 'bold' },
  display: { fontSize: 36, lineHeight: 44, weight: 'bold' },
  headline: { fontSize: 26, lineHeight: 32, weight: 'bold' },
  title: { fontSize: 22, lineHeight: 28, weight: 'bold' },
  subtitle: { fontSize: 18, lineHeight: 24, weight: 'semibold' },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  caption: { fontSize: 14, lineHeight: 19, weight: 'regular' },
  small: { fontSize: 12, lineHeight: 16, weight: 'semibold' },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof textVariants;

/** Upper bound on the system's text scale. */
export const MAX_FONT_SCALE = 1.35;
