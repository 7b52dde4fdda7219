import type { Coordinate } from '@pacenote/contract';

const UNITS_PER_DEGREE = 1e7;
const INITIAL_CAPACITY = 1024;

/**
 * Maps OSM ids to coordinates in 16 bytes per entry, outside the JavaScript heap. A `Map` holds at
 * most 2^24 entries, fewer than the nodes of a small country.
 */
export class CoordinateTable {
  private ids = new Float64Array(INITIAL_CAPACITY);
  private latLonPairs = new Int32Array(INITIAL_CAPACITY * 2);
  private entryCount = 0;

  /** `id` must be greater than every id added before it. */
  add(id: number, { lat, lon }: Coordinate): void {
    if (this.entryCount > 0 && id <= this.ids[this.entryCount - 1]) {
      throw new Error(
        `the extract is not sorted: id ${id} follows ${this.ids[this.entryCount - 1]}. ` +
          'Sort it with: osmium sort',
      );
    }
    if (this.entryCount === this.ids.length) this.doubleCapacity();
    this.ids[this.entryCount] = id;
    this.latLonPairs[this.entryCount * 2] = Math.round(lat * UNITS_PER_DEGREE);
    this.latLonPairs[this.entryCount * 2 + 1] = Math.round(lon * UNITS_PER_DEGREE);
    this.entryCount++;
  }

  /** Skips ids that are absent, as references are at the edge of a clipped extract. */
  getCoordinates(ids: number[]): Coordinate[] {
    return ids
      .map((id) => this.findEntryIndex(id))
      .filter((entryIndex) => entryIndex !== -1)
      .map((entryIndex) => ({
        lat: this.latLonPairs[entryIndex * 2] / UNITS_PER_DEGREE,
        lon: this.latLonPairs[entryIndex * 2 + 1] / UNITS_PER_DEGREE,
      }));
  }

  private findEntryIndex(id: number): number {
    let low = 0;
    let high = this.entryCount - 1;
    while (low <= high) {
      const middle = (low + high) >>> 1;
      if (this.ids[middle] === id) return middle;
      if (this.ids[middle] < id) low = middle + 1;
      else high = middle - 1;
    }
    return -1;
  }

  private doubleCapacity(): void {
    const { ids, latLonPairs } = this;
    this.ids = new Float64Array(ids.length * 2);
    this.ids.set(ids);
    this.latLonPairs = new Int32Array(latLonPairs.length * 2);
    this.latLonPairs.set(latLonPairs);
  }
}
