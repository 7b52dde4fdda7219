/** Each weight is its own family, because Android ignores `fontWeight` on a loaded font. */
export const fontFamilies = {
  regular: 'SourceSans3_400Regular',
  semibold: 'SourceSans3_600SemiBold',
  bold: 'SourceSans3_700Bold',
} as const;

/** Ascent plus descent of Source Sans 3. */
export const FONT_LINE_HEIGHT_EM = 1.424;

export type FontWeight = keyof typeof fontFamilies;

interface TextVariantStyle {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  /** Upper bound on the system's text scale. Large numerals grow less than body text. */
  maxFontScale: number;
}

export const textVariants = {
  speed: { fontSize: 72, lineHeight: 84, weight: 'bold', maxFontScale: 1 },
  hero: { fontSize: 56, lineHeight: 68, weight: 'bold', maxFontScale: 1.1 },
  display: { fontSize: 36, lineHeight: 44, weight: 'bold', maxFontScale: 1.15 },
  headline: { fontSize: 26, lineHeight: 32, weight: 'bold', maxFontScale: 1.2 },
  title: { fontSize: 22, lineHeight: 28, weight: 'bold', maxFontScale: 1.2 },
  subtitle: { fontSize: 18, lineHeight: 24, weight: 'semibold', maxFontScale: 1.35 },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular', maxFontScale: 1.5 },
  /** For a message over the map, which must leave the car visible at any text size. */
  overlay: { fontSize: 14, lineHeight: 18, weight: 'semibold', maxFontScale: 1.15 },
  caption: { fontSize: 14, lineHeight: 19, weight: 'regular', maxFontScale: 1.5 },
  small: { fontSize: 12, lineHeight: 16, weight: 'semibold', maxFontScale: 1.35 },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof textVariants;
