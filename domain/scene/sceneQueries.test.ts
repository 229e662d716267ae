import fc from 'fast-check';
import {
  buildAddressPoint,
  buildTile,
  offsetFromOrigin,
  ORIGIN,
} from '../../test/builders';
import {
  buildAddressNode,
  buildHouse,
  buildSceneFrom,
  buildStreet,
  buildSurveyPoint,
  buildTileFrom,
  buildUnnumberedBuilding,
  LINDEN_STREET,
  TERRACE,
  toOffset,
} from '../../test/sceneBuilders';
import {getDistanceM} from '../geo/geodesy';
import {getTileKey} from '../geo/tiles';
import {buildScene} from './buildScene';
import {findNearestAddresses, getAddressAnchor} from './sceneQueries';

const PLOT = {west: -5, east: 5, south: 10, north: 20};

const getAnchorOffset = (scene, pointId) =>
  toOffset(scene, getAddressAnchor(scene, pointId));

describe('getAddressAnchor', () => {
  test('is the mapped entrance', () => {
    const scene = buildSceneFrom(LINDEN_STREET, buildHouse('1', PLOT, [5, 12]));

    expect(getAnchorOffset(scene, 'way/1')).toEqual([5, 12]);
  });

  test('is on the wall that faces the street when no entrance is mapped', () => {
    const scene = buildSceneFrom(LINDEN_STREET, buildHouse('1', PLOT));

    expect(getAnchorOffset(scene, 'way/1')).toEqual([0, 10]);
  });

  test("faces a corner house's own street rather than a nearer one", () => {
    const scene = buildSceneFrom(
      LINDEN_STREET,
      buildStreet('Mill Road', [8, 0], [8, 50]),
      buildHouse('1', PLOT),
    );

    expect(getAnchorOffset(scene, 'way/1')).toEqual([0, 10]);
  });

  test('is in front of a node inside a building', () => {
    const scene = buildSceneFrom(
      LINDEN_STREET,
      buildUnnumberedBuilding(PLOT),
      buildAddressNode('2', [3, 16]),
    );

    expect(getAnchorOffset(scene, 'node/2')).toEqual([3, 10]);
  });

  test('is a node on a side wall', () => {
    const scene = buildSceneFrom(
      LINDEN_STREET,
      buildUnnumberedBuilding(PLOT),
      buildAddressNode('2', [5, 16]),
    );

    expect(getAnchorOffset(scene, 'node/2')).toEqual([5, 16]);
  });

  test('is null for an unknown id', () => {
    expect(getAddressAnchor(buildSceneFrom(), 'way/1')).toBeNull();
  });
});

describe('findNearestAddresses', () => {
  test('returns the nearest doors first, up to the limit', () => {
    const nearest = findNearestAddresses(
      buildSceneFrom(...TERRACE),
      offsetFromOrigin(1, 0),
      100,
      3,
    );

    expect(nearest.map(({point}) => point.houseNumber)).toEqual([
      '17',
      '19',
      '15',
    ]);
  });

  test('finds the door of a building whose centre is outside the radius', () => {
    const scene = buildSceneFrom(
      buildHouse('1', {...PLOT, north: 150}, [0, 10]),
    );

    expect(findNearestAddresses(scene, ORIGIN, 15, 1)).toHaveLength(1);
  });

  test('finds an address across the antimeridian', () => {
    const position = {lat: -16.8, lng: 179.9998};
    const point = buildAddressPoint({lat: -16.8, lng: -179.9998});
    const scene = buildScene([
      buildTile({tileKey: getTileKey(position)}),
      buildTile({tileKey: point.tileKey, points: [point]}),
    ]);

    expect(
      findNearestAddresses(scene, position, 100, 1)[0].distanceM,
    ).toBeCloseTo(42.6, 1);
  });

  test('agrees with Turf on the nearest distance, within 5 cm', () => {
    const offsetsM = fc.integer({min: -200, max: 200});
    fc.assert(
      fc.property(
        fc.array(fc.tuple(offsetsM, offsetsM), {minLength: 1}),
        offsets => {
          const scene = buildSceneFrom(
            ...offsets.map((offset, index) =>
              buildAddressNode(`${index}`, offset),
            ),
          );

          expect(
            findNearestAddresses(scene, ORIGIN, 300, 1)[0].distanceM,
          ).toBeCloseTo(
            Math.min(...scene.points.map(point => getDistanceM(ORIGIN, point))),
            1,
          );
        },
      ),
    );
  });
});

describe('buildScene', () => {
  test('keeps one of a point that two tiles hold', () => {
    const tiles = [
      buildTileFrom(buildHouse('1', PLOT)),
      buildTileFrom(buildHouse('1', PLOT)),
    ];

    expect(
      findNearestAddresses(buildScene(tiles), ORIGIN, 100, 10),
    ).toHaveLength(1);
  });

  test('lists a tagged building in place of the survey point with its number', () => {
    const scene = buildSceneFrom(
      buildHouse('5-3', PLOT),
      buildSurveyPoint('5-3', [0, 9]),
      buildSurveyPoint('5-4', [15, 9]),
    );

    expect(scene.points.map(({id}) => id)).toEqual(['way/5-3', 'survey/5-4']);
  });

  test('keeps the equal number of another town', () => {
    const scene = buildSceneFrom(
      buildHouse('5-3', PLOT),
      buildSurveyPoint('5-3', [200, 9]),
    );

    expect(scene.points).toHaveLength(2);
  });
});
