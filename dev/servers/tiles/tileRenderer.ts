import { type Canvas, createCanvas } from '@napi-rs/canvas';

import { FeaturePainter } from './featurePainter';
import { LabelLayout } from './labelLayout';
import { paintLabel } from './labelPainter';
import type { MapData } from './mapData';
import type { Palette } from './palettes';
import { toMercatorBox, type Viewport } from './viewport';
import { TILE_SIZE } from '../../../src/domain/geo/mercator';
import type { TileIndex } from '../../../src/utils/tileUrl';

const PIXEL_RATIO = 2;
/** Over half the widest stroke, so a road just outside the tile still paints its edge into it. */
const STROKE_MARGIN_PX = 40;

export interface TileRequest extends TileIndex {
  palette: Palette;
}

export class TileRenderer {
  private readonly layoutsByZoom: LabelLayout[] = [];

  constructor(private readonly mapData: MapData) {}

  renderTile({ z: zoom, x, y, palette }: TileRequest): Canvas {
    const [minX, minY] = [x * TILE_SIZE, y * TILE_SIZE];
    const viewport: Viewport = { zoom, minX, minY, maxX: minX + TILE_SIZE, maxY: minY + TILE_SIZE };

    const canvas = createCanvas(TILE_SIZE * PIXEL_RATIO, TILE_SIZE * PIXEL_RATIO);
    const context = canvas.getContext('2d');
    context.scale(PIXEL_RATIO, PIXEL_RATIO);
    context.fillStyle = palette.land;
    context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);

    const features = this.mapData.features.search(toMercatorBox(viewport, zoom, STROKE_MARGIN_PX));
    new FeaturePainter(context, viewport, palette).paintFeatures(features);

    this.layoutsByZoom[zoom] ??= new LabelLayout(this.mapData.labelSources, zoom);
    for (const label of this.layoutsByZoom[zoom].findVisibleLabels(viewport)) {
      paintLabel(context, label, viewport, palette);
    }
    return canvas;
  }
}
