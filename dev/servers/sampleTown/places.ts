import { createLandmark, type Landmark, LANDMARKS } from './landmarks';

type TaggedLandmark = [landmark: Landmark, tags: Record<string, string>];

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
  [LANDMARKS.centralStation, { railway: 'station', public_transport: 'station' }],
  [LANDMARKS.marketHall, { amenity: 'marketplace' }],
  [LANDMARKS.accentedPlace, { amenity: 'cafe' }],
  [LANDMARKS.longNamePlace, { tourism: 'museum' }],
  [LANDMARKS.hospital, { amenity: 'hospital' }],
  [LANDMARKS.fuelStation, { amenity: 'fuel' }],
  [createLandmark('Market Street Pharmacy', -300, 112), { amenity: 'pharmacy' }],
  [createLandmark('Market Tavern', -10, 182), { amenity: 'pub' }],
  [createLandmark('Market Gate Car Park', -470, 215), { amenity: 'parking' }],
  [createLandmark('Town Hall', 20, -85), { amenity: 'townhall' }],
  [createLandmark('Central Library', -230, -70), { amenity: 'library' }],
  [createLandmark('Wrenford Castle', -560, -110), { historic: 'castle', tourism: 'attraction' }],
  [createLandmark('St Aldwin’s Church', 70, 340), { amenity: 'place_of_worship' }],
  [createLandmark('Lantern Theatre', 400, -110), { amenity: 'theatre' }],
  [createLandmark('Regent Cinema', 500, 370), { amenity: 'cinema' }],
  [createLandmark('Bridge House Hotel', 150, -160), { tourism: 'hotel' }],
  [createLandmark('The Railway Inn', 130, 575), { tourism: 'guest_house' }],
  [createLandmark('The Boathouse', 1090, 685), { amenity: 'restaurant' }],
  [createLandmark('Ferryman’s Kitchen', 220, -390), { amenity: 'restaurant' }],
  [createLandmark('Crust & Crumb', -420, -10), { shop: 'bakery' }],
  [createLandmark('Greenbasket Supermarket', -1010, 165), { shop: 'supermarket' }],
  [createLandmark('Apex Tyres', 1250, 70), { shop: 'car_repair' }],
  [createLandmark('Southfield Services', -20, -1500), { amenity: 'fuel' }],
  [createLandmark('Coach Station', 130, -640), { amenity: 'bus_station' }],
  [createLandmark('Highfield School', -330, 1085), { amenity: 'school' }],
  [createLandmark('Wrenford College', 540, 950), { amenity: 'college' }],
  [createLandmark('Spinney Sports Centre', -830, -900), { leisure: 'sports_centre' }],
  [createLandmark('Beacon Viewpoint', -700, 1420), { tourism: 'viewpoint' }],
];
