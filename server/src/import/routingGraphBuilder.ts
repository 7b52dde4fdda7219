import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import Database from 'libsql';
import { create as createTar } from 'tar';

import type { Country } from './drivingSide';
import { FALLBACK_NAME_PREFIX } from './fallbackBoundaries';
import { runValhallaTool } from './runValhallaTool';
import { encodeOsmPbf, type OsmData } from '../osm/pbfEncoder';

/** Runs Valhalla's command-line builders, with intermediate files in `workDirectory`. */
export class RoutingGraphBuilder {
  private readonly adminDatabasePath: string;
  private readonly tileDirectory: string;

  constructor(
    private readonly sourcePath: string,
    private readonly workDirectory: string,
    private readonly signal?: AbortSignal,
  ) {
    this.adminDatabasePath = path.join(workDirectory, 'admins.sqlite');
    this.tileDirectory = path.join(workDirectory, 'tiles');
  }

  async findCountries(): Promise<Country[]> {
    await this.runTool('valhalla_build_admins', [this.sourcePath]);
    const database = new Database(this.adminDatabasePath);
    const countries = database
      .prepare(
        `SELECT iif(drive_on_right, 'right', 'left') AS drivingSide,
                xmin AS west, ymin AS south, xmax AS east, ymax AS north
         FROM admins JOIN idx_admins_geom ON pkid = admins.rowid
         WHERE admin_level = 2`,
      )
      .all() as Country[];
    database.close();
    return countries;
  }

  /** Writes one archive, which Valhalla memory-maps, so threads and replicas share its pages. */
  async writeGraph(archivePath: string, fallbackBoundaries: OsmData): Promise<void> {
    const boundaryPath = path.join(this.workDirectory, 'boundary.osm.pbf');
    await writeFile(boundaryPath, encodeOsmPbf(fallbackBoundaries));
    await this.runTool('valhalla_build_admins', [this.sourcePath, boundaryPath]);
    this.addTimeZoneTable();
    await this.runTool('valhalla_build_tiles', [this.sourcePath]);
    await createTar(
      { file: archivePath, cwd: this.tileDirectory, portable: true },
      await readdir(this.tileDirectory),
    );
  }

  /**
   * Valhalla applies a timed restriction only at nodes that have a time zone, which it reads from a
   * SpatiaLite table. The fallback boundaries supply that table's polygons and spatial index.
   */
  private addTimeZoneTable(): void {
    const database = new Database(this.adminDatabasePath);
    database.exec(`
      CREATE TABLE tz_world (id INTEGER PRIMARY KEY, TZID TEXT, geom MULTIPOLYGON);
      INSERT INTO tz_world
        SELECT rowid, substr(name, ${FALLBACK_NAME_PREFIX.length + 1}), geom FROM admins
        WHERE name LIKE '${FALLBACK_NAME_PREFIX}%';
      CREATE VIRTUAL TABLE idx_tz_world_geom USING rtree(pkid, xmin, xmax, ymin, ymax);
      INSERT INTO idx_tz_world_geom
        SELECT * FROM idx_admins_geom WHERE pkid IN (SELECT id FROM tz_world);
      INSERT INTO geometry_columns
        SELECT 'tz_world', f_geometry_column, geometry_type, coord_dimension, srid,
               spatial_index_enabled
        FROM geometry_columns WHERE f_table_name = 'admins';
    `);
    database.close();
  }

  private runTool(toolName: string, inputPaths: string[]): Promise<void> {
    const graphConfig = {
      tile_dir: this.tileDirectory,
      admin: this.adminDatabasePath,
      timezone: this.adminDatabasePath,
      include_bicycle: false,
      include_pedestrian: false,
    };
    return runValhallaTool(toolName, graphConfig, inputPaths, this.signal);
  }
}
