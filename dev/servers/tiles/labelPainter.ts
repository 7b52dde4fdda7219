import type { SKRSContext2D } from '@napi-rs/canvas';

import type { Label } from './labelLayout';
import { ICON_RADIUS_PX } from './labelShapes';
import { getFont } from './labelStyles';
import type { Palette } from './palettes';
import type { Viewport } from './viewport';

const HALO_WIDTH_PX = 2.6;
/** The distance from the middle of a line of text to its baseline, as a fraction of the size. */
const BASELINE_OFFSET = 0.3;

export function paintLabel(
  context: SKRSContext2D,
  { runs, iconCenter, source, style }: Label,
  viewport: Viewport,
  palette: Palette,
): void {
  context.font = getFont(style);
  context.textAlign = 'center';
  context.fillStyle = palette[style.color];
  context.strokeStyle = palette.halo;
  context.lineWidth = HALO_WIDTH_PX;
  // Every halo is painted before any glyph, so that it does not cover the glyph beside it.
  for (const method of ['strokeText', 'fillText'] as const) {
    for (const { text, point, angle } of runs) {
      context.save();
      context.translate(point[0] - viewport.minX, point[1] - viewport.minY);
      context.rotate(angle);
      context[method](text, 0, style.sizePx * BASELINE_OFFSET);
      context.restore();
    }
  }
  if (!iconCenter || !source.icon) return;

  const [x, y] = [iconCenter[0] - viewport.minX, iconCenter[1] - viewport.minY];
  context.font = `${2 * ICON_RADIUS_PX}px MapIcons`;
  context.strokeText(source.icon, x, y + ICON_RADIUS_PX);
  context.fillText(source.icon, x, y + ICON_RADIUS_PX);
}
