import { createLandmark, type Landmark, LANDMARKS } from './landmarks';
import type { Point } from '../planarGeometry';

type TaggedLandmark = [
  landmark: Landmark,
  tags: Record<string, string>,
  buildingSizeM?: [width: number, depth: number],
];

export const SETTLEMENTS: TaggedLandmark[] = [
  [LANDMARKS.townCenter, { place: 'town', population: '28000' }],
  [LANDMARKS.suburb, { place: 'suburb' }],
  [createLandmark('Old Town', -270, 310), { place: 'suburb' }],
  [createLandmark('Westgate', -1130, 110), { place: 'suburb' }],
  [createLandmark('Highfield', -100, 930), { place: 'suburb' }],
  [createLandmark('Millbrook', 1150, -130), { place: 'suburb' }],
  [createLandmark('Southfield', -220, -1260), { place: 'suburb' }],
];

/** Each takes the address of the nearest building. */
export const PLACES: TaggedLandmark[] = [
  [LANDMARKS.centralStation, { railway: 'station', public_transport: 'station' }, [120, 46]],
  [LANDMARKS.marketHall, { amenity: 'marketplace' }, [72, 48]],
  [LANDMARKS.accentedPlace, { amenity: 'cafe' }],
  [LANDMARKS.longNamePlace, { tourism: 'museum' }, [96, 50]],
  [LANDMARKS.hospital, { amenity: 'hospital' }, [130, 84]],
  [LANDMARKS.fuelStation, { amenity: 'fuel' }],
  [createLandmark('Market Street Pharmacy', -300, 112), { amenity: 'pharmacy' }],
  [createLandmark('Market Tavern', -10, 182), { amenity: 'pub' }],
  [createLandmark('Market Gate Car Park', -470, 215), { amenity: 'parking' }],
  [createLandmark('Town Hall', 14, -88), { amenity: 'townhall' }, [70, 44]],
  [createLandmark('Central Library', -262, -76), { amenity: 'library' }, [52, 38]],
  [createLandmark('Wrenford Castle', -560, -190), { historic: 'castle', tourism: 'attraction' }],
  [
    createLandmark('St Aldwin’s Church', -40, 322),
    { amenity: 'place_of_worship', religion: 'christian' },
    [56, 32],
  ],
  [createLandmark('Lantern Theatre', 400, -110), { amenity: 'theatre' }],
  [createLandmark('Regent Cinema', 490, 360), { amenity: 'cinema' }, [48, 40]],
  [createLandmark('Bridge House Hotel', 150, -160), { tourism: 'hotel' }],
  [createLandmark('The Railway Inn', 130, 572), { tourism: 'guest_house' }],
  [createLandmark('The Boathouse', 1090, 735), { amenity: 'restaurant' }],
  [createLandmark('Ferryman’s Kitchen', 220, -390), { amenity: 'restaurant' }],
  [createLandmark('Crust & Crumb', -420, -10), { shop: 'bakery' }],
  [LANDMARKS.supermarket, { shop: 'supermarket', brand: 'Greenbasket' }, [84, 52]],
  [createLandmark('Greenbasket Local', 330, 210), { shop: 'convenience', brand: 'Greenbasket' }],
  [createLandmark('Greenbasket Local', -160, -720), { shop: 'convenience', brand: 'Greenbasket' }],
  [createLandmark('Millbrook Stores', 1190, -60), { shop: 'supermarket' }],
  [createLandmark('Highfield Pharmacy', -40, 900), { amenity: 'pharmacy' }],
  [createLandmark('Westgate Garage', -1380, 60), { amenity: 'fuel', brand: 'Northstar' }],
  [LANDMARKS.charger, { amenity: 'charging_station', operator: 'Voltway' }],
  [LANDMARKS.carPark, { amenity: 'parking' }],
  [createLandmark('Apex Tyres', 1250, 70), { shop: 'car_repair' }],
  [createLandmark('Southfield Services', -20, -1500), { amenity: 'fuel' }],
  [createLandmark('Coach Station', 130, -640), { amenity: 'bus_station' }],
  [createLandmark('Highfield School', -330, 1075), { amenity: 'school' }, [90, 44]],
  [createLandmark('Wrenford College', 540, 950), { amenity: 'college' }, [120, 66]],
  [createLandmark('Spinney Sports Centre', -830, -900), { leisure: 'sports_centre' }, [80, 56]],
  [createLandmark('Beacon Viewpoint', -700, 1420), { tourism: 'viewpoint' }],
];

/** Amenities without a name or address, which are common in OpenStreetMap. */
export const UNNAMED_PLACES: [point: Point, tags: Record<string, string>][] = [
  [[540, 690], { amenity: 'fuel', brand: 'Northstar' }],
  [[260, -690], { amenity: 'fuel' }],
  [[-960, 110], { amenity: 'charging_station', operator: 'Voltway' }],
  [[700, -1150], { amenity: 'charging_station', operator: 'Voltway' }],
  [[420, 40], { amenity: 'charging_station' }],
  [[-250, 590], { amenity: 'parking' }],
  [[180, -60], { amenity: 'parking' }],
  [[860, -1160], { amenity: 'parking' }],
  [[-900, -830], { amenity: 'parking' }],
  [[1020, 690], { amenity: 'parking' }],
  [[-120, 100], { amenity: 'toilets' }],
];
