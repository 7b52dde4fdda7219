export const destination = {
  routes: 'Routes',
  recommendedRoute: 'Recommended route',
  alternativeRoute: 'Alternative route',
  via: (road: string): string => `via ${road}`,
  routeDetails: (distance: string, arrivalTime: string): string =>
    `${distance} · arrive ${arrivalTime}`,
  toll: 'Toll',
  ferry: 'Ferry',
  roadEndsShort: (distance: string): string => `The road ends ${distance} from this place`,
  chooseAnotherPlace: 'Choose another place',
};
