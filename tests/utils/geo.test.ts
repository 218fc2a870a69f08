import * as fc from 'fast-check';

import { turnArrow } from '@/domain/direction';
import { fromRegion, toRegion } from '@/domain/viewport';
import { directionsUrls } from '@/services/mapApps/urls';
import { course, moveBy, offsetBetween } from '@/utils/geo';

import { CAR } from '../support/phone';

const ROOM = { width: 375, height: 100 };
const degrees = (whole, minutes, seconds) => whole + minutes / 60 + seconds / 3600;

test.each([
  // Geoscience Australia's worked example for Vincenty's formulae: Flinders Peak to Buninyong.
  [
    { lat: -degrees(37, 57, 3.7203), lng: degrees(144, 25, 29.5244) },
    { lat: -degrees(37, 39, 10.1561), lng: degrees(143, 55, 35.3839) },
    54_972.271,
    degrees(306, 52, 5.37),
  ],
  // WGS 84: the quarter meridian, and one degree of the equator.
  [{ lat: 0, lng: 139 }, { lat: 90, lng: 139 }, 10_001_965.729, 0],
  [{ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111_319.491, 90],
])('distance and bearing agree with published values: %j', (from, to, metres, bearing) => {
  expect(course(from, to).metres).toBeCloseTo(metres, 1);
  expect(course(from, to).bearing).toBeCloseTo(bearing, 3);
});

test('an offset and a map region each come back from their round trip', () => {
  const metres = fc.integer({ min: -5000, max: 5000 });
  fc.assert(
    fc.property(metres, metres, (east, north) => {
      const centre = moveBy(CAR, { east, north });
      expect(offsetBetween(CAR, centre).east).toBeCloseTo(east, 3);
      expect(offsetBetween(CAR, centre).north).toBeCloseTo(north, 3);
      const region = toRegion({ centre, metresPerPoint: 2 }, ROOM);
      expect(fromRegion(region, ROOM).metresPerPoint).toBeCloseTo(2, 3);
    }),
    { seed: 5 },
  );
});

test('the arrow takes the short way across north', () => {
  expect(turnArrow(359, 1, 0)).toBe(361);
  expect(turnArrow(1, 0, 1)).toBe(-1);
});

test('only the coordinates go into a hand-off URL', () => {
  const web = 'https://www.google.com/maps/dir/?api=1&destination=35.681236,139.767125&travelmode=walking';
  const pin = { ...CAR, note: 'secret' };
  expect(directionsUrls(pin, 'google', 'ios')).toEqual({ preferred: web, web });
  expect(directionsUrls(pin, 'system', 'ios').preferred).toBe(
    'https://maps.apple.com/?daddr=35.681236,139.767125&dirflg=w',
  );
  expect(directionsUrls(pin, 'system', 'android')).toEqual({
    preferred: 'geo:35.681236,139.767125?q=35.681236,139.767125',
    web,
  });
});
