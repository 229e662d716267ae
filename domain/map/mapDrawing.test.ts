import fc from 'fast-check';
import {
  buildAddressPoint,
  buildTile,
  offsetFromOrigin,
  ORIGIN,
} from '../../test/builders';
import {createCanvasProjection} from './canvasProjection';
import {getPositionAtOffset} from './mapCamera';
import {
  drawMapLabels,
  drawMapShapes,
  getDrawnTileKeys,
  MIN_STREET_ZOOM,
} from './mapDrawing';
import {MAX_NUMBER_LABEL_COUNT} from './placeMapLabels';

const SIZE = {width: 400, height: 800};
const CAMERA = {center: ORIGIN, zoom: 19};

/** Takes `[east, north]` vertices in metres from ORIGIN. */
const buildPath = (...vertices) =>
  vertices.flatMap(([east, north]) => {
    const {lat, lng} = offsetFromOrigin(east, north);
    return [lng, lat];
  });

const buildOutline = east => ({
  id: `way/${east}`,
  rings: [buildPath([east, 0], [east + 10, 0], [east + 10, 10])],
});

const buildStreet = (id, ...vertices) => ({
  id,
  name: 'Linden Street',
  kind: 'road',
  path: buildPath(...vertices),
});

const buildPoint = (houseNumber, east, north) =>
  buildAddressPoint({houseNumber, ...offsetFromOrigin(east, north)});

const drawLabels = (contents, camera = CAMERA, markerPositions = []) =>
  drawMapLabels([buildTile(contents)], camera, SIZE, 11, markerPositions);

test('the canvas projection is within 0.1 dp of Web Mercator', () => {
  fc.assert(
    fc.property(
      fc.integer({min: -80, max: 80}),
      fc.integer({min: -180, max: 180}),
      fc.integer({min: MIN_STREET_ZOOM, max: 20}),
      (lat, lng, zoom) => {
        const camera = {center: {lat, lng}, zoom};
        const corner = getPositionAtOffset(camera, {x: -200, y: -400});

        const {x, y} = createCanvasProjection(camera, SIZE).projectPoint(
          corner.lng,
          corner.lat,
        );

        expect(Math.hypot(x, y)).toBeLessThan(0.1);
      },
    ),
  );
});

test('reads no tiles below MIN_STREET_ZOOM', () => {
  expect(getDrawnTileKeys({center: ORIGIN, zoom: 15.9}, SIZE)).toEqual([]);
});

describe('shapes', () => {
  test('draws an outline that two tiles repeat once', () => {
    const tile = buildTile({outlines: [buildOutline(0)]});

    expect(drawMapShapes([tile, tile], CAMERA, SIZE).buildings).toBe(
      'M200 400L253.8 400L253.8 346.2Z',
    );
  });

  test('omits an outline beyond the canvas', () => {
    const tile = buildTile({outlines: [buildOutline(50)]});

    expect(drawMapShapes([tile], CAMERA, SIZE).buildings).toBe('');
  });

  test('omits outlines at zoom 16', () => {
    const tile = buildTile({outlines: [buildOutline(0)]});

    expect(
      drawMapShapes([tile], {center: ORIGIN, zoom: 16}, SIZE).buildings,
    ).toBe('');
  });

  test('draws a street that crosses the canvas with no vertex on it', () => {
    const tile = buildTile({
      streets: [buildStreet('way/1', [-100, 0], [100, 0])],
    });

    expect(drawMapShapes([tile], CAMERA, SIZE).road).toBe(
      'M-338.2 400L738.2 400',
    );
  });
});

describe('street names', () => {
  test('names a street of several ways once', () => {
    const streets = [
      buildStreet('way/1', [-40, 0], [0, 0]),
      buildStreet('way/2', [0, 0], [40, 0]),
    ];

    expect(drawLabels({streets}).streetLabels).toHaveLength(1);
  });

  test('keeps the name upright on a street drawn towards the south-west', () => {
    const streets = [buildStreet('way/1', [30, 30], [-30, -30])];

    expect(drawLabels({streets}).streetLabels[0].angleDeg).toBeCloseTo(-45);
  });

  test.each([20, -20])('keeps the name clear of a pin %d m east', east => {
    const streets = [buildStreet('way/1', [-40, 0], [40, 0])];

    const {streetLabels} = drawLabels({streets}, CAMERA, [
      offsetFromOrigin(east, -5),
    ]);

    expect(Math.sign(streetLabels[0].x - SIZE.width / 2)).toBe(
      -Math.sign(east),
    );
  });

  test('omits the name of a street with no straight section long enough', () => {
    const streets = [buildStreet('way/1', [0, 0], [10, 0], [10, 10], [20, 10])];

    expect(drawLabels({streets}).streetLabels).toEqual([]);
  });
});

describe('house numbers', () => {
  test('keeps the number nearer to the centre of two that overlap', () => {
    const points = [buildPoint('19', 11, 0), buildPoint('17', 10, 0)];

    expect(drawLabels({points}).numberLabels).toMatchObject([{text: '17'}]);
  });

  test('omits the number under a marker', () => {
    const points = [buildPoint('17', 10, 0), buildPoint('19', 15, 0)];

    expect(
      drawMapLabels([buildTile({points})], CAMERA, SIZE, 11, [points[0]])
        .numberLabels,
    ).toMatchObject([{text: '19'}]);
  });

  test('omits numbers at zoom 17', () => {
    const points = [buildPoint('17', 10, 0)];

    expect(
      drawLabels({points}, {center: ORIGIN, zoom: 17}).numberLabels,
    ).toEqual([]);
  });

  test('draws at most MAX_NUMBER_LABEL_COUNT of 300 numbers', () => {
    const points = Array.from({length: 300}, (_, index) =>
      buildPoint('1', (index % 12) * 5 - 30, Math.floor(index / 12) * 5 - 60),
    );

    expect(drawLabels({points}).numberLabels).toHaveLength(
      MAX_NUMBER_LABEL_COUNT,
    );
  });
});
