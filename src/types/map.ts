import type { Coordinate, LonLat } from '@pacenote/contract';
import type { ReactElement } from 'react';

import type { RouteLine } from './navigation';
import type { ColorScheme } from './settings';

export interface MapCamera {
  /** The coordinate at the middle of the view. */
  center: Coordinate;
  /** Web Mercator zoom at which the world is `256 × 2^zoom` points wide. */
  zoom: number;
  /** The compass direction that points up. */
  bearingDeg: number;
}

export interface CameraTransition {
  camera: MapCamera;
  /** 0 disables the animation. Transitions are linear, so one per fix gives continuous motion. */
  durationMs: number;
}

export interface MapMarker {
  id: string;
  /** The middle of `content` is drawn here. */
  coordinate: Coordinate;
  /** Clockwise, relative to the screen. */
  rotationDeg: number;
  /** Has a fixed size, and does not change for a given `id`. */
  content: ReactElement;
}

/** A line over a wider casing. Widths are in points. */
interface MapStroke {
  color: string;
  casingColor: string;
  width: number;
  casingWidth: number;
}

export interface MapRoute extends MapStroke {
  line: RouteLine;
}

export interface MapArrow extends MapStroke {
  shaft: LonLat[];
  /** A polygon, filled with `color` and outlined like the shaft. */
  head: LonLat[];
}

/** The map view renders only its props. Users can pan and zoom, but not rotate or tilt. */
export interface MapViewProps {
  /** Contains `{z}`, `{x}` and `{y}`. A tile covers 256 points with 512 pixels. */
  tileUrlTemplate: string;
  /** Shows wherever no tile has loaded. */
  backgroundColor: string;
  /** Whether the tiles are dark or light. */
  colorScheme: ColorScheme;
  /** Runs whenever its identity changes. The first one is the initial camera. */
  cameraTransition: CameraTransition;
  route: MapRoute | null;
  /** Drawn under `route`. */
  alternativeRoutes: MapRoute[];
  /** Drawn over `route`. */
  turnArrow: MapArrow | null;
  markers: MapMarker[];
  /** True while another screen hides the map. */
  isHidden: boolean;
  onPress?: (coordinate: Coordinate) => void;
  onLongPress?: (coordinate: Coordinate) => void;
  /** The user is panning or zooming. Can fire repeatedly during one gesture. */
  onGesture?: () => void;
  onGestureEnd?: (center: Coordinate) => void;
  /** Reports the camera's zoom after each gesture. */
  onZoomChange?: (zoom: number) => void;
}
