import { parseArgs } from 'node:util';

import type { ColorScheme } from '../../src/types/settings';
import { parsePhoneScreen } from '../browser/phoneScreen';

const COLOR_SCHEMES: ColorScheme[] = ['dark', 'light'];

export interface ScreenshotOptions {
  outputDirectory: string;
  nameFilter: string;
  size: string;
  textScale: number;
  /** Pixels per point. The cost of drawing the map without a GPU grows with its square. */
  pixelRatio: number;
  colorSchemes: ColorScheme[];
  /** Search query for the trip's destination, which should be 2 km or more away by road. */
  destination: string;
}

function parseScale(optionName: string, text: string): number {
  const scale = Number(text);
  if (scale >= 0.5 && scale <= 3) return scale;
  throw new Error(`${optionName} must be a number from 0.5 to 3, received "${text}"`);
}

export function parseScreenshotOptions(args: string[]): ScreenshotOptions {
  const { values } = parseArgs({
    args,
    options: {
      output: { type: 'string', default: 'screenshots' },
      only: { type: 'string', default: '' },
      size: { type: 'string' },
      'text-scale': { type: 'string', default: '1' },
      'pixel-ratio': { type: 'string', default: '1.5' },
      scheme: { type: 'string' },
      destination: { type: 'string', default: 'Hospital' },
    },
  });
  const { width, height } = parsePhoneScreen(values.size);
  const colorSchemes = COLOR_SCHEMES.filter((scheme) => scheme === (values.scheme ?? scheme));
  if (colorSchemes.length === 0) {
    throw new Error(`scheme must be dark or light, received "${values.scheme}"`);
  }
  return {
    outputDirectory: values.output,
    nameFilter: values.only,
    size: `${width}x${height}`,
    textScale: parseScale('text-scale', values['text-scale']),
    pixelRatio: parseScale('pixel-ratio', values['pixel-ratio']),
    colorSchemes,
    destination: values.destination,
  };
}
