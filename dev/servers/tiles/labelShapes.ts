import { type LabelStyle, measureTextWidth } from './labelStyles';
import {
  type BoundingBox,
  getAngle,
  getBoundingBox,
  interpolatePoint,
  MeasuredLine,
  type Point,
  type Pose,
} from '../planarGeometry';

export const ICON_RADIUS_PX = 7;
const MAX_ROW_LENGTH = 19;
const MAX_ROW_COUNT = 3;
const MAX_LINE_LABEL_WIDTH_PX = 260;
const LINE_LABEL_SPACING_PX = 380;
const MAX_GLYPH_TURN_RADIANS = 0.22;
const SMOOTHING_DISTANCE_PX = 9;

/** No part of a label is further than this from its source. */
export const MAX_LABEL_OFFSET_PX = 120;

/** A candidate position of a label, in world pixels. */
export interface LabelShape {
  /** Pieces of text, each centered on its pose. */
  runs: (Pose & { text: string })[];
  iconCenter?: Point;
  collisionBoxes: BoundingBox[];
}

function wrapText(text: string): string[] {
  const pattern = new RegExp(
    `\\S.{0,${MAX_ROW_LENGTH - 1}}(?=\\s|$)|\\S{1,${MAX_ROW_LENGTH + 6}}`,
    'gu',
  );
  const rows = text.match(pattern) ?? [];
  if (rows.length <= MAX_ROW_COUNT) return rows;
  return [...rows.slice(0, MAX_ROW_COUNT - 1), `${rows[MAX_ROW_COUNT - 1]}…`];
}

/** Horizontal rows of text, centered on `center` or below an icon there. */
export function createPointLabelShape(
  text: string,
  style: LabelStyle,
  center: Point,
  hasIcon: boolean,
): LabelShape {
  const rows = wrapText(style.isUppercase ? text.toUpperCase() : text);
  const rowHeightPx = style.sizePx * 1.12;
  const [x, y] = center;
  const top = hasIcon ? y + ICON_RADIUS_PX + 1 : y - (rows.length * rowHeightPx) / 2;
  const halfWidthPx = Math.max(0, ...rows.map((row) => measureTextWidth(row, style))) / 2;
  const corners: Point[] = [
    [x - halfWidthPx, hasIcon ? y - ICON_RADIUS_PX : top],
    [x + halfWidthPx, top + rows.length * rowHeightPx],
  ];
  return {
    runs: rows.map((row, index) => ({
      text: row,
      point: [x, top + (index + 0.5) * rowHeightPx],
      angle: 0,
    })),
    iconCenter: hasIcon ? center : undefined,
    collisionBoxes: [getBoundingBox(corners, style.paddingPx)],
  };
}

/** The distance in pixels of each glyph's center from the center of the text. */
function getGlyphOffsets(characters: string[], style: LabelStyle): number[] {
  let endPx = 0;
  const centersPx = characters.map((character, index) => {
    // Measuring the pair includes its kerning.
    const previous = characters[index - 1] ?? '';
    endPx += measureTextWidth(previous + character, style) - measureTextWidth(previous, style);
    return endPx - measureTextWidth(character, style) / 2;
  });
  return centersPx.map((centerPx) => centerPx - endPx / 2);
}

function getSmoothedPose(line: MeasuredLine, distancePx: number, direction: number): Pose {
  const before = line.getPose(distancePx - direction * SMOOTHING_DISTANCE_PX).point;
  const after = line.getPose(distancePx + direction * SMOOTHING_DISTANCE_PX).point;
  return { point: interpolatePoint(before, after, 0.5), angle: getAngle(before, after) };
}

function isSmooth(glyphs: Pose[]): boolean {
  return glyphs
    .slice(1)
    .every(
      ({ angle }, index) =>
        Math.cos(angle - glyphs[index].angle) > Math.cos(MAX_GLYPH_TURN_RADIANS) &&
        Math.cos(angle - glyphs[0].angle) > 0.5,
    );
}

/** Glyphs that follow `points` and read left to right. The preferred positions come first. */
export function createLineLabelShapes(
  text: string,
  style: LabelStyle,
  points: Point[],
): LabelShape[] {
  const line = new MeasuredLine(points);
  const widthPx = measureTextWidth(text, style);
  if (widthPx > Math.min(MAX_LINE_LABEL_WIDTH_PX, line.length)) return [];

  const characters = [...text];
  const offsetsPx = getGlyphOffsets(characters, style);
  const placeGlyphs = (centerPx: number): LabelShape['runs'] => {
    const [startX] = line.getPose(centerPx - widthPx / 2).point;
    const [endX] = line.getPose(centerPx + widthPx / 2).point;
    const direction = endX >= startX ? 1 : -1;
    return characters.map((character, index) => ({
      text: character,
      ...getSmoothedPose(line, centerPx + direction * offsetsPx[index], direction),
    }));
  };

  const intervalCount = Math.max(1, Math.round(line.length / LINE_LABEL_SPACING_PX));
  const marginPx = widthPx / 2 + style.paddingPx;
  return [0.5, 0.3, 0.7]
    .flatMap((phase) =>
      Array.from(
        { length: intervalCount },
        (_, index) => ((index + phase) * line.length) / intervalCount,
      ),
    )
    .filter((centerPx) => centerPx > marginPx && centerPx < line.length - marginPx)
    .map(placeGlyphs)
    .filter(isSmooth)
    .map((runs) => ({
      runs,
      collisionBoxes: runs.map(({ point }) =>
        getBoundingBox([point], style.sizePx / 2 + style.paddingPx),
      ),
    }));
}
