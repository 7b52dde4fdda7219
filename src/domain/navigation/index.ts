export { matchFixToRoute, type RouteMatch } from './routeMatching';
export { createRoutePolyline, getPositionAtDistance, type RoutePolyline } from './routePolyline';
