import { createRequire } from 'node:module';

import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { LRUCache } from 'lru-cache';

import type { LabelSource } from './mapData';
import type { Palette } from './palettes';

const FONT_FILES = {
  MapItalic: '@expo-google-fonts/source-sans-3/500Medium_Italic/SourceSans3_500Medium_Italic.ttf',
  MapSemiBold: '@expo-google-fonts/source-sans-3/600SemiBold/SourceSans3_600SemiBold.ttf',
  MapIcons: '@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf',
};

for (const [family, specifier] of Object.entries(FONT_FILES)) {
  GlobalFonts.registerFromPath(createRequire(import.meta.url).resolve(specifier), family);
}

export interface LabelStyle {
  kind: LabelSource['kind'];
  minZoom: number;
  maxZoom?: number;
  sizePx: number;
  color: Extract<keyof Palette, 'label' | `${string}Label`>;
  isItalic?: boolean;
  isUppercase?: boolean;
  /** The clear space around the label, which sets how dense labels of this kind are. */
  paddingPx: number;
}

/** In order of priority: where two labels collide, the earlier kind is visible. */
// prettier-ignore
export const LABEL_STYLES: LabelStyle[] = [
  { kind: 'town', minZoom: 3, maxZoom: 14, sizePx: 17, color: 'strongLabel', paddingPx: 4 },
  { kind: 'village', minZoom: 10, maxZoom: 15, sizePx: 14, color: 'strongLabel', paddingPx: 4 },
  { kind: 'suburb', minZoom: 13, maxZoom: 15, sizePx: 11, color: 'label', isUppercase: true, paddingPx: 6 },
  { kind: 'landmark', minZoom: 15, sizePx: 11, color: 'placeLabel', paddingPx: 10 },
  { kind: 'river', minZoom: 14, sizePx: 13, color: 'waterLabel', isItalic: true, paddingPx: 4 },
  { kind: 'water', minZoom: 12, sizePx: 12, color: 'waterLabel', isItalic: true, paddingPx: 4 },
  { kind: 'highway', minZoom: 14, sizePx: 11, color: 'label', paddingPx: 5 },
  { kind: 'major', minZoom: 15, sizePx: 11, color: 'label', paddingPx: 5 },
  { kind: 'collector', minZoom: 15, sizePx: 11, color: 'label', paddingPx: 5 },
  { kind: 'park', minZoom: 15, sizePx: 11.5, color: 'parkLabel', isItalic: true, paddingPx: 4 },
  { kind: 'wood', minZoom: 14, sizePx: 11.5, color: 'parkLabel', isItalic: true, paddingPx: 4 },
  { kind: 'paved', minZoom: 16, sizePx: 11.5, color: 'label', isItalic: true, paddingPx: 2 },
  { kind: 'minor', minZoom: 16, sizePx: 10.5, color: 'label', paddingPx: 12 },
  { kind: 'place', minZoom: 16, sizePx: 11, color: 'placeLabel', paddingPx: 10 },
  { kind: 'service', minZoom: 17, sizePx: 10, color: 'label', paddingPx: 12 },
  { kind: 'business', minZoom: 17, sizePx: 11, color: 'placeLabel', paddingPx: 26 },
];

export function getFont({ sizePx, isItalic }: LabelStyle): string {
  return `${sizePx}px ${isItalic ? 'MapItalic' : 'MapSemiBold'}`;
}

/** Advances are rounded to whole pixels, so text is measured at a size where that is negligible. */
const MEASURING_SIZE_PX = 200;
const measuringContext = createCanvas(1, 1).getContext('2d');
const measuredWidths = new LRUCache<string, number>({ max: 50_000 });

export function measureTextWidth(text: string, style: LabelStyle): number {
  const font = getFont({ ...style, sizePx: MEASURING_SIZE_PX });
  const key = `${font} ${text}`;
  let widthPx = measuredWidths.get(key);
  if (widthPx === undefined) {
    measuringContext.font = font;
    widthPx = measuringContext.measureText(text).width;
    measuredWidths.set(key, widthPx);
  }
  return (widthPx * style.sizePx) / MEASURING_SIZE_PX;
}
