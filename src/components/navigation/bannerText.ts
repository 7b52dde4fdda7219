import type { RouteStep } from '@pacenote/contract';

export type BannerStep = Omit<RouteStep, 'distanceM' | 'timeS' | 'fromIndex'>;

/** In characters that fit the banner at 130% text size. */
export interface BannerLimits {
  maxInstructionLength: number;
  maxSignLength: number;
}

interface BannerText {
  roadRefs: string[];
  text: string;
}

/** A badge's outline and margin are about this many characters wide. */
const BADGE_PADDING_LENGTH = 2;

/**
 * A signpost keeps its first road number and destination, and further ones while they fit. An
 * instruction that does not fit is replaced by its road name, because the icon shows the maneuver.
 */
export function getBannerText(
  { instruction, roadName, roadRefs = [], towards = [] }: BannerStep,
  { maxInstructionLength, maxSignLength }: BannerLimits,
): BannerText {
  if (roadRefs.length === 0 && towards.length === 0) {
    const isTooLong = instruction.length > maxInstructionLength;
    return { roadRefs, text: isTooLong ? (roadName ?? instruction) : instruction };
  }
  const shortestSign = { roadRefs: roadRefs.slice(0, 1), text: towards[0] ?? '' };
  const longerSigns = [3, 2, 1].map((destinationCount) => ({
    roadRefs: roadRefs.slice(0, 2),
    text: towards.slice(0, destinationCount).join(', '),
  }));
  return longerSigns.find((sign) => getSignLength(sign) <= maxSignLength) ?? shortestSign;
}

function getSignLength({ roadRefs, text }: BannerText): number {
  return roadRefs.reduce((sum, { length }) => sum + length + BADGE_PADDING_LENGTH, text.length);
}
