import type { Quantity } from './quantity';

/** The texts of one route in a route choice, on the phone and the car. */
export interface RouteSummary {
  time: Quantity;
  /** The road that identifies the route. */
  title: string;
  /** Distance and arrival time. */
  subtitle: string;
  /** Toll and Ferry, where they apply. */
  tags: string[];
}
