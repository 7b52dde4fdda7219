import { type Canvas, createCanvas } from '@napi-rs/canvas';

import { FeaturePainter } from './featurePainter';
import { LabelLayout } from './labelLayout';
import { paintLabel } from './labelPainter';
import type { MapData } from './mapData';
import type { Palette } from './palettes';
import { toMercatorBox, type Viewport } from './viewport';
import { TILE_SIZE } from '../../../src/domain/geo/mercator';

/** Over half the widest stroke, so a road just outside the tile still paints its edge into it. */
const STROKE_MARGIN_PX = 40;

export interface TileRequest {
  z: number;
  x: number;
  y: number;
  sizePx: number;
  pixelRatio: number;
  palette: Palette;
}

export class TileRenderer {
  private readonly layoutsByZoom: LabelLayout[] = [];

  constructor(private readonly mapData: MapData) {}

  renderTile({ z, x, y, sizePx, pixelRatio, palette }: TileRequest): Canvas {
    // A 512 px tile covers the same area as a 256 px tile, with the detail of the next zoom.
    const zoom = z + Math.log2(sizePx / TILE_SIZE);
    const [minX, minY] = [x * sizePx, y * sizePx];
    const viewport: Viewport = { zoom, minX, minY, maxX: minX + sizePx, maxY: minY + sizePx };

    const canvas = createCanvas(sizePx * pixelRatio, sizePx * pixelRatio);
    const context = canvas.getContext('2d');
    context.scale(pixelRatio, pixelRatio);
    context.fillStyle = palette.land;
    context.fillRect(0, 0, sizePx, sizePx);

    const features = this.mapData.features.search(toMercatorBox(viewport, zoom, STROKE_MARGIN_PX));
    new FeaturePainter(context, viewport, palette).paintFeatures(features);

    this.layoutsByZoom[zoom] ??= new LabelLayout(this.mapData.labelSources, zoom);
    for (const label of this.layoutsByZoom[zoom].findVisibleLabels(viewport)) {
      paintLabel(context, label, viewport, palette);
    }
    return canvas;
  }
}
