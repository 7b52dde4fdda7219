import RBush from 'rbush';
import { describe, expect, it } from 'vitest';

import { LabelLayout } from './labelLayout';
import { getWorldSizePx } from './viewport';
import { getBoundingBox } from '../planarGeometry';

const ZOOM = 17;
const WHOLE_MAP = { minX: 0, minY: 0, maxX: 1024, maxY: 1024 };

/** `pixels` is x and y of a point, or of each vertex of a line. */
function createSource(kind, text, ...pixels) {
  const values = pixels.map((pixel) => pixel / getWorldSizePx(ZOOM));
  const points = values.flatMap((x, index) => (index % 2 === 0 ? [[x, values[index + 1]]] : []));
  return { kind, text, line: points.length > 1 ? points : undefined, ...getBoundingBox(points) };
}

function placeLabels(sources, box = WHOLE_MAP) {
  const index = new RBush().load(sources.map((source, id) => ({ ...source, id })));
  return new LabelLayout(index, ZOOM).findVisibleLabels(box);
}

function getTexts(labels) {
  return labels.map(({ source }) => source.text);
}

describe('LabelLayout', () => {
  it('keeps the higher-priority label of two that collide', () => {
    const labels = placeLabels([
      createSource('business', 'Café Zoë', 200, 200),
      createSource('landmark', 'Central Station', 210, 205),
    ]);

    expect(getTexts(labels)).toEqual(['Central Station']);
  });

  it('returns for each tile the labels of the whole map that intersect it', () => {
    const sources = Array.from({ length: 33 }, (_, index) =>
      createSource('landmark', `Station ${index}`, 30 * index, 100),
    );
    const allLabels = placeLabels(sources);

    for (const minX of [0, 256, 512, 768]) {
      const tile = { minX, minY: 0, maxX: minX + 256, maxY: 256 };
      const expected = allLabels.filter(
        ({ bounds }) => bounds.maxX > minX && bounds.minX < tile.maxX,
      );
      expect(getTexts(placeLabels(sources, tile)).sort()).toEqual(getTexts(expected).sort());
    }
  });

  it('orders the glyphs of a westbound street from left to right', () => {
    const [{ runs }] = placeLabels([createSource('major', 'High Street', 300, 100, 50, 100)]);

    const leftToRight = [...runs].sort((first, second) => first.point[0] - second.point[0]);
    expect(leftToRight.map(({ text }) => text).join('')).toBe('High Street');
  });

  it('labels a dual carriageway once', () => {
    const labels = placeLabels([
      createSource('highway', 'Ring Road', 50, 100, 300, 100),
      createSource('highway', 'Ring Road', 300, 150, 50, 150),
    ]);

    expect(getTexts(labels)).toEqual(['Ring Road']);
  });

  it('omits a name that is longer than its street', () => {
    expect(placeLabels([createSource('minor', 'Hawthorn Terrace', 50, 100, 90, 100)])).toEqual([]);
  });

  it('omits a name that would span a 90° corner', () => {
    const corner = createSource('minor', 'Hawthorn Terrace', 50, 100, 110, 100, 110, 160);

    expect(placeLabels([corner])).toEqual([]);
  });

  it('truncates a long name after three rows', () => {
    const name = 'Royal Wrenford Museum of Motoring, Navigation and Industrial Heritage';
    const [{ runs }] = placeLabels([createSource('place', name, 200, 200)]);

    expect(runs.map(({ text }) => text)).toEqual([
      'Royal Wrenford',
      'Museum of Motoring,',
      'Navigation and…',
    ]);
  });
});
