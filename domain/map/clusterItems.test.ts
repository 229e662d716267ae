import fc from 'fast-check';
import {offsetFromOrigin, ORIGIN} from '../../test/builders';
import {
  clusterItems,
  getClusterRadius,
  getExpansionCamera,
} from './clusterItems';
import {MAX_ZOOM, MIN_ZOOM} from './worldCamera';

const SIZE = {width: 390, height: 750};

const arbitraryMeters = fc.integer({min: -500, max: 500});
const arbitraryItems = fc
  .array(fc.tuple(arbitraryMeters, arbitraryMeters), {
    maxLength: 200,
    size: 'max',
  })
  .map(offsets =>
    offsets.map(([east, north], id) => ({
      id,
      ...offsetFromOrigin(east, north),
    })),
  );
const arbitraryZoom = fc.double({min: MIN_ZOOM, max: MAX_ZOOM, noNaN: true});

test('puts every item in exactly one cluster', () => {
  fc.assert(
    fc.property(arbitraryItems, arbitraryZoom, (items, zoom) => {
      const clustered = clusterItems(items, zoom, 44).flatMap(
        cluster => cluster.items,
      );

      expect(clustered.sort((a, b) => a.id - b.id)).toEqual(items);
    }),
  );
});

test.each([
  [19, 2],
  [17, 1],
])('at zoom %d, items 12 m apart make %d markers', (zoom, expectedCount) => {
  const items = [ORIGIN, offsetFromOrigin(12, 0)];

  expect(clusterItems(items, zoom, getClusterRadius(zoom))).toHaveLength(
    expectedCount,
  );
});

test('expands a cluster to a zoom at which its items are apart', () => {
  const items = [ORIGIN, offsetFromOrigin(12, 0)];

  const {zoom} = getExpansionCamera(items, 10, SIZE);

  expect(clusterItems(items, zoom, getClusterRadius(zoom))).toHaveLength(2);
});

test('has no expansion camera for items 1 m apart', () => {
  expect(
    getExpansionCamera([ORIGIN, offsetFromOrigin(1, 0)], 19, SIZE),
  ).toBeNull();
});

test('has no expansion camera at MAX_ZOOM', () => {
  const items = [offsetFromOrigin(-3, 0), ORIGIN, offsetFromOrigin(3, 0)];

  expect(getExpansionCamera(items, MAX_ZOOM, SIZE)).toBeNull();
});
