import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { DrivingSide } from '@pacenote/contract';

import { importRegion } from '../../server/src/import/importRegion';
import { encodeOsmPbf, type OsmData } from '../../server/src/osm/pbfEncoder';

/** Holds the extracts and regions of one test file or benchmark. */
export class TemporaryDirectory {
  private readonly root = mkdtempSync(path.join(tmpdir(), 'pacenote-'));
  private pathCount = 0;

  /** Returns a path at which nothing exists. */
  createPath(name = 'entry'): string {
    return path.join(this.root, `${this.pathCount++}-${name}`);
  }

  writeFile(content: Buffer | string): string {
    const filePath = this.createPath('extract.osm.pbf');
    writeFileSync(filePath, content);
    return filePath;
  }

  writeExtract(data: OsmData): string {
    return this.writeFile(encodeOsmPbf(data));
  }

  async createRegion(data: OsmData, drivingSide: DrivingSide = 'right'): Promise<string> {
    const outputDirectory = this.createPath('region');
    await importRegion({ sourcePath: this.writeExtract(data), outputDirectory, drivingSide });
    return outputDirectory;
  }

  remove(): void {
    rmSync(this.root, { recursive: true });
  }
}
