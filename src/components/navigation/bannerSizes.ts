import type { BannerLimits } from './bannerText';
import {
  useIsCompactLayout,
  useIsLandscape,
  useIsShortLayout,
  useWindowHeight,
} from '../../contexts/CompactLayoutContext';
import type { TextVariant } from '../../theme';

interface BannerSizes extends BannerLimits {
  icon: number;
  distance: TextVariant;
  badge: TextVariant;
  /** The variant of a text of at most `maxShortLength` characters. */
  shortText: TextVariant;
  longText: TextVariant;
  maxShortLength: number;
  lineCount: number;
}

const REGULAR_SIZES: BannerSizes = {
  icon: 56,
  distance: 'display',
  badge: 'subtitle',
  shortText: 'title',
  longText: 'subtitle',
  maxShortLength: 36,
  lineCount: 3,
  maxInstructionLength: 60,
  maxSignLength: 44,
};
const MEDIUM_SIZES: BannerSizes = {
  ...REGULAR_SIZES,
  maxShortLength: 30,
  lineCount: 2,
  maxInstructionLength: 40,
  maxSignLength: 30,
};
const COMPACT_SIZES: BannerSizes = {
  icon: 40,
  distance: 'headline',
  badge: 'body',
  shortText: 'subtitle',
  longText: 'body',
  maxShortLength: 32,
  lineCount: 2,
  maxInstructionLength: 32,
  maxSignLength: 28,
};
const SHORT_SIZES: BannerSizes = { ...COMPACT_SIZES, maxShortLength: 16 };

/** The least window height at which a compact layout fits `MEDIUM_SIZES`. */
const MIN_MEDIUM_HEIGHT = { portrait: 720, landscape: 375 };

export function useBannerSizes(): BannerSizes {
  const isCompact = useIsCompactLayout();
  const isShort = useIsShortLayout();
  const orientation = useIsLandscape() ? 'landscape' : 'portrait';
  const windowHeight = useWindowHeight();

  if (!isCompact) return REGULAR_SIZES;
  if (windowHeight >= MIN_MEDIUM_HEIGHT[orientation]) return MEDIUM_SIZES;
  return isShort ? SHORT_SIZES : COMPACT_SIZES;
}
