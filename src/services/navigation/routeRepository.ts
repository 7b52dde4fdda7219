import {
  drivingSideSchema,
  lonLatSchema,
  roadSegmentSchema,
  routeStepSchema,
} from '@pacenote/contract';
import { z } from 'zod';

import { MILESTONES } from '../../domain/navigation';
import type { Route } from '../../types/navigation';
import type { Database } from '../database/database';

export interface StoredRoute {
  route: Route;
  progressM: number;
  /** When the progress was written. ISO 8601, UTC. */
  savedAt: string;
}

const jsonColumnSchema = z.string().transform((json): unknown => JSON.parse(json));

const stepSchema = routeStepSchema.extend({ index: z.number(), isRoadEnd: z.boolean().optional() });

const rowSchema = z.object({
  id: z.string(),
  destLabel: z.string(),
  destLat: z.number(),
  destLon: z.number(),
  totalDistanceM: z.number(),
  totalTimeS: z.number(),
  drivingSide: drivingSideSchema,
  tracking: z.number().transform(Boolean),
  avoidsTolls: z.number().transform(Boolean),
  completedDistanceM: z.number(),
  createdAt: z.string(),
  steps: jsonColumnSchema.pipe(z.array(stepSchema).min(1)),
  geometry: jsonColumnSchema.pipe(z.array(lonLatSchema).min(1)),
  roadSegments: jsonColumnSchema.pipe(z.array(roadSegmentSchema)),
  savedAt: z.string(),
  progressM: z.number(),
  milestonesFired: jsonColumnSchema.pipe(z.array(z.literal(MILESTONES))),
});

/** Holds at most one route: that of the trip in progress. */
export class RouteRepository {
  constructor(private readonly database: Database) {}

  async readRoute(): Promise<StoredRoute | null> {
    const rows = await this.database.selectRows<unknown>(
      'SELECT * FROM routes JOIN routeProgress ON routeProgress.routeId = routes.id',
    );
    if (rows.length === 0) return null;
    const { progressM, savedAt, ...route } = rowSchema.parse(rows[0]);
    return { route, progressM, savedAt };
  }

  async replaceRoute({ route, progressM, savedAt }: StoredRoute): Promise<void> {
    await this.database.runTransaction(async (connection) => {
      await connection.runStatement('DELETE FROM routes');
      await connection.runStatement(
        `INSERT INTO routes (id, destLabel, destLat, destLon, totalDistanceM, totalTimeS,
           drivingSide, tracking, avoidsTolls, completedDistanceM, createdAt, steps, geometry,
           roadSegments)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
        [
          route.id,
          route.destLabel,
          route.destLat,
          route.destLon,
          route.totalDistanceM,
          route.totalTimeS,
          route.drivingSide,
          Number(route.tracking),
          Number(route.avoidsTolls),
          route.completedDistanceM,
          route.createdAt,
          JSON.stringify(route.steps),
          JSON.stringify(route.geometry),
          JSON.stringify(route.roadSegments),
        ],
      );
      await connection.runStatement(
        `INSERT INTO routeProgress (routeId, progressM, milestonesFired, savedAt)
         VALUES (?, ?, ?, ?)`,
        [route.id, progressM, JSON.stringify(route.milestonesFired), savedAt],
      );
    });
    await this.database.truncateWriteAheadLog();
  }

  updateProgress({ route, progressM, savedAt }: StoredRoute): Promise<void> {
    return this.database.runStatement(
      'UPDATE routeProgress SET progressM = ?, milestonesFired = ?, savedAt = ? WHERE routeId = ?',
      [progressM, JSON.stringify(route.milestonesFired), savedAt, route.id],
    );
  }

  async deleteRoute(): Promise<void> {
    await this.database.runStatement('DELETE FROM routes');
    await this.database.truncateWriteAheadLog();
  }
}
