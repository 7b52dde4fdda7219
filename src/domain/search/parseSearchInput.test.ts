import fc from 'fast-check';
import { expect, it } from 'vitest';

import { parseSearchInput } from './parseSearchInput';

function expectLocation(input, lat, lon) {
  expect(parseSearchInput(input)).toMatchObject({
    kind: 'location',
    coordinate: { lat: expect.closeTo(lat, 3), lon: expect.closeTo(lon, 3) },
  });
}

it.each([
  '52.10432, 5.07210',
  '52.10432,5.0721',
  ' 52.10432\u00a0 5.0721\n',
  '(52.10432; 5.0721)',
  '+52.10432/+5.0721',
  'Lat: 52.10432, Long: 5.0721',
  '52,10432 5,0721',
  '52,10432, 5,0721',
  '52,10432,5,0721',
  '52.10432° N, 5.0721° E',
  '52,10432° N, 5,0721° E',
  'n52.10432 e5.0721',
  '5.0721E 52.10432N',
  'E 5.0721, N 52.10432',
  `52°06'15.6"N 5°04'19.6"E`,
  '52° 6′ 15.6″ N, 5° 4′ 19.6″ E',
  '52º06’15,6”N 5º04’19,6”E',
  `52°06'15.6'' 5°04'19.6''`,
  'N 52° 06.259 E 005° 04.326',
  '52 06 15.6 N 5 04 19.6 E',
  '５２．１０４３２，５．０７２１',
  'lat=52.10432&lon=5.0721',
  'Lon: 5.0721, Lat: 52.10432',
  'It’s 52.10432, 5.0721.',
  'Treffpunkt 52,10432 5,0721',
  '"52.10432, 5.0721" (Home)',
  '@52.10432,5.0721,17z',
  `Parked at 52°06'15.6"N 5°04'19.6"E, level 2`,
])('parses the coordinates %j', (input) => expectLocation(input, 52.10432, 5.0721));

it.each([
  ['52.1,5.04', 52.1, 5.04],
  ['41.15, -8.61', 41.15, -8.61],
  ['−33,87 −70,5', -33.87, -70.5],
  ['Hotel: -33.8701, -70.5002', -33.8701, -70.5002],
  ['Hotel 33.8701 S, 70.5002 W', -33.8701, -70.5002],
  [`33°52'S 151°12'E`, -33.8667, 151.2],
  [`51°30'26", -0°07'39"`, 51.5072, -0.1275],
])('parses the signs and short fractions of %j', expectLocation);

it('parses any decimal pair', () => {
  const createAngles = (limitDeg) =>
    fc.integer({ min: -limitDeg * 1e5, max: limitDeg * 1e5 }).map((value) => value / 1e5);
  fc.assert(
    fc.property(createAngles(90), createAngles(180), fc.constantFrom('.', ','), (lat, lon, mark) =>
      expectLocation(`${lat.toFixed(5)} ${lon.toFixed(5)}`.replaceAll('.', mark), lat, lon),
    ),
    { seed: 1 },
  );
});

it.each([
  '95.1, 5.04',
  '52.1, 190.1',
  '52.1, 504.5',
  `52°70'15"N 5°04'19"E`,
  `52.5°N 5°04'19"E`,
  '52.10432, ',
  `52°06'15`,
  // O is east in German and west in Spanish.
  '52,1043° N, 5,0721° O',
  'geo:95,5',
])('reports %j as invalid coordinates', (input) => {
  expect(parseSearchInput(input)).toEqual({ kind: 'invalidCoordinates' });
});

it.each([
  '10 12',
  '3511 SW',
  '01.310-100',
  '4000-322',
  'N2 E35',
  '100 S 200 E',
  '360°',
  'St. Paul’s',
  'Booking.com',
  'av.rio/2',
  'Long Lane 2.5',
  'Km 12.500, 3º Esq',
])('classifies %j as text', (text) => {
  expect(parseSearchInput(text)).toEqual({ kind: 'text', text });
});

it.each([
  'geo:52.1,5.04',
  'GEO:52.1,5.04,12;u=35?z=17',
  'geo:0,0?q=52.1,5.04',
  'geo:0,0?z=4&q=52.1%2C5.04',
  'https://www.google.com/maps/@52.1,5.04,15z',
  'https://www.google.com/maps/place/Dom/@50,4,9z/data=!3m1!4b1!8m2!3d52.1!4d5.04!16s%2Fg',
  "https://www.google.com/maps/place/52%C2%B006'00.0%22N+5%C2%B002'24.0%22E",
  'https://www.google.com/maps/search/?api=1&query=52.1%2C5.04',
  'https://www.google.com/maps/search/52.1,+5.04?entry=tts',
  'https://www.google.com/maps/dir/?api=1&origin=50,4&destination=52.1,5.04',
  'https://www.google.com/maps/dir/50.5,4.5/52.1,5.04/@51,4.7,9z',
  'https://www.google.com/maps/dir/A/B/@51,4.7,9z/data=!2m2!1d4.5!2d50.5!1m5!2m2!1d5.04!2d52.1',
  'https://consent.google.com/m?continue=https://maps.google.com/maps?q%3D52.1%252C5.04&gl=NL',
  'It is here (https://maps.apple.com/?ll=52.1,5.04).',
  'maps.google.com/?q=loc:52.1,5.04',
  'Meet here: https://maps.apple.com/?q=Dom&ll=52.1,5.04 at six',
  'https://maps.apple.com/place?coordinate=52.1,5.04&name=Dom',
  'https://www.openstreetmap.org/?mlat=52.1&mlon=5.04#map=12/50/4',
  'https://www.openstreetmap.org/#map=17/52.1/5.04',
  'https://www.openstreetmap.org/directions?route=50.5%2C4.5%3B52.1%2C5.04#map=9/51/4',
  'https://waze.com/ul?ll=52.1,5.04&navigate=yes',
  'https://www.waze.com/live-map/directions?from=ll.50,4&to=ll.52.1%2C5.04',
  'https://www.bing.com/maps?cp=52.1~5.04&lvl=16',
  'https://share.here.com/l/52.1,5.04,Dom',
  'https://yandex.com/maps/?ll=5.04%2C52.1&z=12',
])('parses the link %s', (input) => expectLocation(input, 52.1, 5.04));

it('parses coordinates at the end of a link of 3,000 characters', () => {
  expectLocation(
    `https://google.com/maps/place/${'a'.repeat(3000)}/data=!3d52.1!4d5.04`,
    52.1,
    5.04,
  );
});

it.each([
  'https://maps.app.goo.gl/Xy12AbC',
  'Dom Tower\nmaps.app.goo.gl/Xy12AbC',
  'https://www.google.com/maps/dir/Gouda/Zeist/@52.05,4.97,11z',
  'https://www.google.com/maps/dir/52.1,5.04/Zeist',
  'https://maps.apple.com/?q=100%',
  'geo:0,0',
])('reports that %j has no coordinates', (input) => {
  expect(parseSearchInput(input)).toEqual({ kind: 'linkWithoutCoordinates' });
});

it.each(['geo:0,0?q=52.1,5.04(Caf%C3%A9+Dom)', 'geo:52.1,5.04?q=Caf%C3%A9%20Dom'])(
  'parses the name in %s',
  (input) => expect(parseSearchInput(input)).toMatchObject({ name: 'Café Dom' }),
);

it('returns the address of a geo: URI as text', () => {
  expect(parseSearchInput('geo:0,0?q=Mill+Lane+%26+High+St')).toEqual({
    kind: 'text',
    text: 'Mill Lane & High St',
  });
});
