import {
  type LabelShape,
  MAX_LABEL_OFFSET_PX,
  createLineLabelShapes,
  createPointLabelShape,
} from './labelShapes';
import { LABEL_STYLES, type LabelStyle } from './labelStyles';
import type { LabelSource, MapData } from './mapData';
import { getExtentPx, getWorldSizePx, toMercatorBox } from './viewport';
import { type BoundingBox, getBoundingBox, type Point } from '../planarGeometry';

const MIN_REPEAT_DISTANCE_PX = 170;
const MIN_LABELED_AREA_EXTENT_PX = 70;

export interface Label extends LabelShape {
  source: LabelSource;
  style: LabelStyle;
  bounds: BoundingBox;
  /** Compared element by element; in a collision, the label with the lower rank is visible. */
  rank: number[];
  isVisible?: boolean;
}

function intersectsBox(first: BoundingBox, second: BoundingBox, margin = 0): boolean {
  return (
    first.minX < second.maxX + margin &&
    second.minX < first.maxX + margin &&
    first.minY < second.maxY + margin &&
    second.minY < first.maxY + margin
  );
}

function hasConflict(first: Label, second: Label): boolean {
  if (first.source.text === second.source.text) {
    return intersectsBox(first.bounds, second.bounds, MIN_REPEAT_DISTANCE_PX);
  }
  return (
    intersectsBox(first.bounds, second.bounds) &&
    first.collisionBoxes.some((box) =>
      second.collisionBoxes.some((other) => intersectsBox(box, other)),
    )
  );
}

function hasPriority(first: Label, second: Label): boolean {
  const index = first.rank.findIndex((value, rankIndex) => value !== second.rank[rankIndex]);
  return index >= 0 && first.rank[index] < second.rank[index];
}

/**
 * Places the labels of one zoom level. A label is visible unless it conflicts with a visible label
 * of higher priority. That is resolved on demand and does not depend on the requested tile, so
 * a label that spans a tile edge has the same visibility in both tiles.
 */
export class LabelLayout {
  private readonly candidatesBySource = new Map<LabelSource, Label[]>();

  constructor(
    private readonly sources: MapData['labelSources'],
    private readonly zoom: number,
  ) {}

  /** `box` is in world pixels. */
  findVisibleLabels(box: BoundingBox): Label[] {
    return this.findSources(box, 0)
      .flatMap((source) => this.getCandidates(source))
      .filter((label) => intersectsBox(label.bounds, box) && this.resolveVisibility(label));
  }

  private findSources(box: BoundingBox, marginPx: number): LabelSource[] {
    return this.sources.search(toMercatorBox(box, this.zoom, marginPx + MAX_LABEL_OFFSET_PX));
  }

  private resolveVisibility(label: Label): boolean {
    label.isVisible ??= !this.findSources(label.bounds, MIN_REPEAT_DISTANCE_PX).some((source) =>
      this.getCandidates(source).some(
        (other) =>
          hasConflict(other, label) && hasPriority(other, label) && this.resolveVisibility(other),
      ),
    );
    return label.isVisible;
  }

  private getCandidates(source: LabelSource): Label[] {
    const candidates = this.candidatesBySource.get(source) ?? this.createCandidates(source);
    this.candidatesBySource.set(source, candidates);
    return candidates;
  }

  private createCandidates(source: LabelSource): Label[] {
    const style = LABEL_STYLES.find(({ kind }) => kind === source.kind);
    if (!style || this.zoom < style.minZoom || this.zoom > (style.maxZoom ?? Infinity)) return [];
    return this.createShapes(source, style).map((shape, index) => ({
      ...shape,
      source,
      style,
      rank: [LABEL_STYLES.indexOf(style), -getExtentPx(source, this.zoom), source.id, index],
      bounds: getBoundingBox(
        shape.collisionBoxes.flatMap((box): Point[] => [
          [box.minX, box.minY],
          [box.maxX, box.maxY],
        ]),
      ),
    }));
  }

  private createShapes(source: LabelSource, style: LabelStyle): LabelShape[] {
    const worldSizePx = getWorldSizePx(this.zoom);
    const toPixel = ([x, y]: Point): Point => [x * worldSizePx, y * worldSizePx];
    if (source.line) return createLineLabelShapes(source.text, style, source.line.map(toPixel));

    const extentPx = getExtentPx(source, this.zoom);
    if (!source.icon && extentPx > 0 && extentPx < MIN_LABELED_AREA_EXTENT_PX) return [];
    const center = toPixel([(source.minX + source.maxX) / 2, (source.minY + source.maxY) / 2]);
    return [createPointLabelShape(source.text, style, center, source.icon !== undefined)];
  }
}
