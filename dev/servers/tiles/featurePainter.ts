import type { SKRSContext2D } from '@napi-rs/canvas';

import type { LineClass } from './classification';
import type { MapFeature } from './mapData';
import type { Palette } from './palettes';
import { getExtentPx, getWorldSizePx, type Viewport } from './viewport';
import { MeasuredLine, type Point, translatePoint } from '../planarGeometry';

interface LineStyle {
  color: Exclude<keyof Palette, 'buildings'>;
  minZoom: number;
  /** The width at `REFERENCE_ZOOM`. */
  widthPx: number;
  minWidthPx: number;
}

const REFERENCE_ZOOM = 16;
const WIDTH_GROWTH_PER_ZOOM = 1.62;
const MIN_BUILDING_ZOOM = 14;
const MIN_CASING_ZOOM = 13;
const MIN_DETAIL_ZOOM = 17;
const MIN_AREA_EXTENT_PX = 1.5;
const ARROW_SPACING_PX = 150;

const LINE_STYLES: Record<LineClass, LineStyle> = {
  stream: { color: 'water', minZoom: 13, widthPx: 2, minWidthPx: 0.6 },
  river: { color: 'water', minZoom: 8, widthPx: 5, minWidthPx: 1 },
  path: { color: 'path', minZoom: 15, widthPx: 1.3, minWidthPx: 0.8 },
  railway: { color: 'railway', minZoom: 11, widthPx: 1.2, minWidthPx: 0.7 },
  service: { color: 'minorRoad', minZoom: 14, widthPx: 2.2, minWidthPx: 0.6 },
  minor: { color: 'minorRoad', minZoom: 12, widthPx: 4.4, minWidthPx: 0.6 },
  collector: { color: 'majorRoad', minZoom: 10, widthPx: 5.8, minWidthPx: 0.8 },
  major: { color: 'majorRoad', minZoom: 7, widthPx: 8, minWidthPx: 1.4 },
  highway: { color: 'highway', minZoom: 0, widthPx: 10.5, minWidthPx: 2 },
};

/** Both lists are in painting order. */
const LANDCOVER_CLASSES = ['field', 'paved', 'park', 'wood', 'water'] as const;
const ROAD_CLASSES = ['service', 'minor', 'collector', 'major', 'highway'] as const;

/** Paints the areas and lines of one tile. */
export class FeaturePainter {
  private readonly worldSizePx: number;

  constructor(
    private readonly context: SKRSContext2D,
    private readonly viewport: Viewport,
    private readonly palette: Palette,
  ) {
    this.worldSizePx = getWorldSizePx(viewport.zoom);
  }

  paintFeatures(features: MapFeature[]): void {
    const { context, palette, viewport } = this;
    const [tunnels, ground, bridges] = ['tunnel', 'ground', 'bridge'].map((level) =>
      features.filter((feature) => feature.level === level),
    );
    context.lineJoin = 'round';
    for (const kind of LANDCOVER_CLASSES) this.fillAreas(features, kind, [palette[kind]]);
    this.strokeLines(ground, 'stream');
    this.strokeLines(ground, 'river');
    if (viewport.zoom >= MIN_BUILDING_ZOOM) this.fillAreas(features, 'building', palette.buildings);

    context.globalAlpha = 0.4;
    for (const kind of ROAD_CLASSES) this.strokeLines(tunnels, kind);
    context.globalAlpha = 1;
    this.paintNetwork(ground, 1.4);
    this.paintNetwork(bridges, viewport.zoom >= REFERENCE_ZOOM ? 3.6 : 1.8);
    if (viewport.zoom >= MIN_DETAIL_ZOOM) this.paintOneWayArrows(ground);
  }

  private paintNetwork(features: MapFeature[], casingPx: number): void {
    const { context, viewport } = this;
    // A round cap on the casing of a bridge would cut across the road that it continues.
    context.lineCap = 'butt';
    this.strokeLines(features, 'path');
    this.strokeLines(features, 'railway');
    if (viewport.zoom >= REFERENCE_ZOOM) {
      context.setLineDash([1, 7]);
      this.strokeLines(features, 'railway', 2.4);
      context.setLineDash([]);
    }
    if (viewport.zoom >= MIN_CASING_ZOOM) {
      for (const kind of ROAD_CLASSES) this.strokeLines(features, kind, casingPx, 'casing');
    }
    context.lineCap = 'round';
    for (const kind of ROAD_CLASSES) this.strokeLines(features, kind);
  }

  private fillAreas(features: MapFeature[], kind: MapFeature['kind'], colors: string[]): void {
    const { context, viewport } = this;
    const hasOutline = kind === 'building' && viewport.zoom >= MIN_DETAIL_ZOOM;
    context.strokeStyle = this.palette.buildingOutline;
    context.lineWidth = 0.5;
    for (const feature of features) {
      if (feature.kind !== kind || getExtentPx(feature, viewport.zoom) < MIN_AREA_EXTENT_PX) {
        continue;
      }
      context.fillStyle = colors[feature.id % colors.length];
      this.traceFeature(feature);
      context.fill('evenodd');
      if (hasOutline) context.stroke();
    }
  }

  private strokeLines(
    features: MapFeature[],
    kind: LineClass,
    extraWidthPx = 0,
    color = LINE_STYLES[kind].color,
  ): void {
    const { context, viewport } = this;
    const { minZoom, widthPx, minWidthPx } = LINE_STYLES[kind];
    if (viewport.zoom < minZoom) return;
    const scaledWidthPx = widthPx * WIDTH_GROWTH_PER_ZOOM ** (viewport.zoom - REFERENCE_ZOOM);
    context.lineWidth = Math.max(minWidthPx, scaledWidthPx) + extraWidthPx;
    context.strokeStyle = this.palette[color];
    for (const feature of features) {
      if (feature.kind !== kind) continue;
      this.traceFeature(feature);
      context.stroke();
    }
  }

  private paintOneWayArrows(features: MapFeature[]): void {
    const { context } = this;
    context.beginPath();
    for (const { isOneWay, kind, lines } of features) {
      if (!isOneWay || kind === 'path' || kind === 'service') continue;
      const line = new MeasuredLine(lines[0].map((point) => this.toTilePixel(point)));
      const arrowCount = Math.round(line.length / ARROW_SPACING_PX);
      for (let index = 0; index < arrowCount; index++) {
        const { point, angle } = line.getPose(((index + 0.2) * line.length) / arrowCount);
        context.moveTo(...translatePoint(point, angle + 0.7, -3));
        context.lineTo(...point);
        context.lineTo(...translatePoint(point, angle - 0.7, -3));
        context.moveTo(...point);
        context.lineTo(...translatePoint(point, angle, -8));
      }
    }
    context.strokeStyle = `${this.palette.label}80`;
    context.lineWidth = 1;
    context.stroke();
  }

  private traceFeature({ lines }: MapFeature): void {
    this.context.beginPath();
    for (const [start, ...points] of lines) {
      this.context.moveTo(...this.toTilePixel(start));
      for (const point of points) this.context.lineTo(...this.toTilePixel(point));
    }
  }

  private toTilePixel(point: Point): Point {
    const { viewport, worldSizePx } = this;
    return [point[0] * worldSizePx - viewport.minX, point[1] * worldSizePx - viewport.minY];
  }
}
