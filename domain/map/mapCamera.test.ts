import fc from 'fast-check';
import {offsetFromOrigin, ORIGIN} from '../../test/builders';
import {
  filterInBounds,
  fitCamera,
  getPositionAtOffset,
  getPositionOffset,
  getVisibleBounds,
  toMapCamera,
  toWorldCamera,
} from './mapCamera';
import {MAX_ZOOM, MIN_ZOOM, zoomCamera} from './worldCamera';

const SIZE = {width: 390, height: 750};

const arbitraryNumber = (min, max) => fc.double({min, max, noNaN: true});
const arbitraryCamera = fc.record({
  center: fc.record({
    lat: arbitraryNumber(-70, 70),
    lng: arbitraryNumber(-180, 180),
  }),
  zoom: arbitraryNumber(8, MAX_ZOOM),
});
const arbitraryOffset = fc.record({
  x: arbitraryNumber(-200, 200),
  y: arbitraryNumber(-400, 400),
});

test('draws 10 m north as 54 dp up at zoom 19 in Bristol', () => {
  const {x, y} = getPositionOffset(
    {center: ORIGIN, zoom: 19},
    offsetFromOrigin(0, 10),
  );

  expect(x).toBeCloseTo(0);
  expect(y).toBeCloseTo(-53.8, 1);
});

test('converts an offset to a position and back', () => {
  fc.assert(
    fc.property(arbitraryCamera, arbitraryOffset, (camera, offset) => {
      const actual = getPositionOffset(
        camera,
        getPositionAtOffset(camera, offset),
      );

      expect(actual.x).toBeCloseTo(offset.x);
      expect(actual.y).toBeCloseTo(offset.y);
    }),
  );
});

test('keeps the position under the fingers in place while zooming', () => {
  fc.assert(
    fc.property(
      arbitraryCamera,
      arbitraryOffset,
      arbitraryNumber(-2, 2),
      (camera, focalOffset, zoomDelta) => {
        const position = getPositionAtOffset(camera, focalOffset);

        const zoomed = zoomCamera(
          toWorldCamera(camera),
          zoomDelta,
          focalOffset,
        );

        const actual = getPositionOffset(toMapCamera(zoomed), position);
        expect(actual.x).toBeCloseTo(focalOffset.x);
        expect(actual.y).toBeCloseTo(focalOffset.y);
      },
    ),
  );
});

test.each([
  [30, MAX_ZOOM],
  [-30, MIN_ZOOM],
])('limits a zoom change of %d to zoom %d', (zoomDelta, expectedZoom) => {
  const camera = toWorldCamera({center: ORIGIN, zoom: 19});

  expect(zoomCamera(camera, zoomDelta, {x: 0, y: 0}).zoom).toBe(expectedZoom);
});

test('keeps the items on both sides of the antimeridian', () => {
  const west = {lat: -16.8, lng: 179.9998};
  const east = {lat: -16.8, lng: -179.9998};
  const bounds = getVisibleBounds({center: west, zoom: 18}, SIZE);

  expect(filterInBounds([west, east, {lat: -16.8, lng: 0}], bounds)).toEqual([
    west,
    east,
  ]);
});

test('covers every longitude when the view is wider than the world', () => {
  const bounds = getVisibleBounds(
    {center: ORIGIN, zoom: 2},
    {width: 1400, height: 900},
  );

  expect(bounds).toMatchObject({west: -180, east: 180});
});

test('fits every position into the view', () => {
  fc.assert(
    fc.property(
      arbitraryCamera,
      fc.array(arbitraryOffset, {minLength: 1}),
      (camera, offsets) => {
        const positions = offsets.map(offset =>
          getPositionAtOffset(camera, offset),
        );

        const bounds = getVisibleBounds(fitCamera(positions, SIZE, 19), SIZE);

        expect(filterInBounds(positions, bounds)).toEqual(positions);
      },
    ),
  );
});

test('fits a single position at maxZoom', () => {
  expect(fitCamera([ORIGIN], SIZE, 19).zoom).toBe(19);
});

test.each([90, -90])('gives a finite offset for latitude %d', lat => {
  const {y} = getPositionOffset({center: ORIGIN, zoom: 19}, {lat, lng: 0});

  expect(Number.isFinite(y)).toBe(true);
});
