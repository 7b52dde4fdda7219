import type { ColorScheme } from '../types/settings';
import type { Tone } from '../types/tone';

/** Colors that are the same in both schemes. */
export const fixedColors = {
  /** Strokes, switches and progress. */
  primary: '#6366f1',
  /** Under `onFill` text. */
  primaryFill: '#4f46e5',
  /** The banner's lane strip. */
  primaryDeepFill: '#3730a3',
  errorFill: '#dc2626',
  successFill: '#047857',
  onFill: '#ffffff',
  warningFill: '#fbbf24',
  onWarningFill: '#0a0b14',
  positionHalo: 'rgba(99, 102, 241, 0.25)',
  turnArrowCasing: '#1e1b4b',
  transparent: 'transparent',
};

const darkColors = {
  ...fixedColors,
  background: '#0a0b14',
  surface: '#111320',
  surfaceVariant: '#1a1d2e',
  translucentSurface: 'rgba(17, 19, 32, 0.85)',
  outline: '#262945',
  /** The track of a switch that is off, and other controls that need more contrast than `outline`. */
  outlineStrong: '#565c80',
  onSurface: '#e2e8f0',
  onSurfaceVariant: '#94a3b8',
  primaryLabel: '#818cf8',
  primaryContainer: 'rgba(99, 102, 241, 0.15)',
  primaryOutline: 'rgba(99, 102, 241, 0.35)',
  success: '#10b981',
  successContainer: 'rgba(16, 185, 129, 0.15)',
  warning: '#fbbf24',
  warningContainer: 'rgba(251, 191, 36, 0.15)',
  error: '#f87171',
  errorContainer: 'rgba(248, 113, 113, 0.15)',
  inverseSurface: '#e2e8f0',
  onInverseSurface: '#0a0b14',
  inversePrimary: '#4338ca',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.4)',
};

export type Palette = typeof darkColors;
export type ColorName = keyof Palette;

const lightColors: Palette = {
  ...fixedColors,
  background: '#f8f8fd',
  surface: '#ffffff',
  surfaceVariant: '#f0f0f8',
  translucentSurface: 'rgba(255, 255, 255, 0.85)',
  outline: '#e5e7eb',
  outlineStrong: '#8e93a6',
  onSurface: '#1a1b2e',
  onSurfaceVariant: '#4b5563',
  primaryLabel: '#4f46e5',
  primaryContainer: 'rgba(99, 102, 241, 0.12)',
  primaryOutline: 'rgba(99, 102, 241, 0.3)',
  success: '#047857',
  successContainer: 'rgba(4, 120, 87, 0.12)',
  warning: '#b45309',
  warningContainer: 'rgba(217, 119, 6, 0.13)',
  error: '#dc2626',
  errorContainer: 'rgba(220, 38, 38, 0.1)',
  inverseSurface: '#1a1b2e',
  onInverseSurface: '#f8f8fd',
  inversePrimary: '#a5b4fc',
  scrim: 'rgba(10, 11, 20, 0.45)',
  shadow: 'rgba(26, 27, 46, 0.14)',
};

export const palettes: Record<ColorScheme, Palette> = { dark: darkColors, light: lightColors };

export const toneColors: Record<Tone, { container: ColorName; content: ColorName }> = {
  primary: { container: 'primaryContainer', content: 'primaryLabel' },
  success: { container: 'successContainer', content: 'success' },
  warning: { container: 'warningContainer', content: 'warning' },
  error: { container: 'errorContainer', content: 'error' },
};
