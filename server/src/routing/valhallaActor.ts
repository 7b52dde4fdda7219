import { Actor } from '@valhallajs/valhallajs';

/** Valhalla's default of 35 km would route a pin far outside the region to its border. */
export const MAX_ROAD_DISTANCE_M = 1000;
export const MAX_ALTERNATE_COUNT = 2;

/** Only routes that Valhalla has returned are traced, so these are above any route's. */
const MAX_TRACE_DISTANCE_M = 50_000_000;
const MAX_TRACE_POINT_COUNT = 5_000_000;

/** Valhalla requires each of these keys, including those of services that are never called. */
const SERVICE_CONFIG = {
  logging: { type: '' },
  loki: {
    actions: ['route', 'locate', 'trace_attributes'],
    service_defaults: {
      search_cutoff: MAX_ROAD_DISTANCE_M,
      radius: 0,
      minimum_reachability: 50,
      node_snap_tolerance: 5,
      street_side_tolerance: 5,
      street_side_max_distance: 1000,
      heading_tolerance: 60,
      mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
      mvt_cache_min_zoom: 11,
    },
  },
  // A trace is rejected when its points are further apart, as those of a ferry crossing can be.
  meili: { default: { breakage_distance: 500_000 } },
  service_limits: {
    auto: {
      max_distance: 5_000_000,
      max_locations: 3,
      max_matrix_distance: 0,
      max_matrix_location_pairs: 0,
    },
    skadi: { max_shape: 0, min_resample: 0 },
    isochrone: {
      max_contours: 0,
      max_time_contour: 0,
      max_distance: 0,
      max_locations: 0,
      max_distance_contour: 0,
    },
    trace: {
      max_distance: MAX_TRACE_DISTANCE_M,
      max_gps_accuracy: 0,
      max_search_radius: 0,
      max_shape: MAX_TRACE_POINT_COUNT,
      max_alternates: 0,
      max_alternates_shape: 0,
    },
    max_reachability: 1000,
    max_radius: MAX_ROAD_DISTANCE_M,
    max_alternates: MAX_ALTERNATE_COUNT,
    allow_hard_exclusions: true,
    max_exclude_locations: 0,
    max_exclude_polygons_length: 0,
  },
};

// The binding caches native state by an actor's memory address and never frees it. An actor
// allocated where a garbage-collected one was would therefore route on the earlier region.
const retainedActors: Actor[] = [];

/** Calls run on libuv's thread pool, so one actor serves concurrent requests. */
export function createValhallaActor(graphPath: string, pathSearchConfig: object = {}): Actor {
  const actor = new Actor({
    ...SERVICE_CONFIG,
    mjolnir: { tile_extract: graphPath },
    thor: pathSearchConfig,
  });
  retainedActors.push(actor);
  return actor;
}
