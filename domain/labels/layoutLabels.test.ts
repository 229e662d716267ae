import {buildTile, offsetFromOrigin} from '../../test/builders';
import {
  buildAddressNode,
  buildHouse,
  buildSceneFrom,
  buildSurveyPoint,
  buildTileFrom,
  buildUnnumberedBuilding,
  buildView,
  LINDEN_STREET,
  TERRACE,
  toOffset,
} from '../../test/sceneBuilders';
import {getTileKey} from '../geo/tiles';
import {buildScene} from '../scene/buildScene';
import {layoutLabels} from './layoutLabels';

const terrace = buildSceneFrom(...TERRACE);
const FAR_PLOT = {west: -5, east: 5, south: 30, north: 40};

const getLabels = (scene, view = {}) =>
  layoutLabels(scene, buildView(view), []);
const getNumbers = (scene, view = {}) =>
  getLabels(scene, view).map(({point}) => point.houseNumber);
const getAnchors = (scene, view = {}) =>
  getLabels(scene, view).map(({anchor}) => toOffset(scene, anchor));

describe('which addresses get a label', () => {
  test('nearest first, up to the limit', () => {
    expect(getNumbers(terrace, {headingDeg: 55, maxLabels: 2})).toEqual([
      '21',
      '23',
    ]);
  });

  test('those just off screen, while the limit allows', () => {
    expect(getNumbers(terrace).sort()).toEqual(['15', '17', '19']);
  });

  test('none behind the camera', () => {
    expect(getNumbers(terrace, {headingDeg: 180})).toEqual([]);
  });

  test.each([
    [99, 100, ['1']],
    [101, 100, []],
    [299, 300, ['1']],
  ])(
    'a point at %d m in a radius of %d m gives %j',
    (northM, radiusM, expected) => {
      expect(
        getNumbers(buildSceneFrom(buildAddressNode('1', [0, northM])), {
          radiusM,
        }),
      ).toEqual(expected);
    },
  );

  test('none behind another building', () => {
    const scene = buildSceneFrom(
      buildUnnumberedBuilding({...FAR_PLOT, south: 10, north: 20}),
      buildHouse('1', FAR_PLOT),
      buildAddressNode('3', [0, 25]),
    );

    expect(getNumbers(scene)).toEqual([]);
  });

  test('those across the street when the fix falls inside a building', () => {
    const scene = buildSceneFrom(
      ...TERRACE,
      buildHouse('2', {west: -9, east: 9, south: -14, north: -4}),
    );

    expect(getNumbers(scene, {position: offsetFromOrigin(0, -7)})).toContain(
      '17',
    );
  });

  test('the destination, though hidden and outside the radius', () => {
    const scene = buildSceneFrom(...TERRACE, buildHouse('17A', FAR_PLOT));

    expect(
      getNumbers(scene, {destinationId: 'way/17A', radiusM: 25, maxLabels: 1}),
    ).toEqual(['17A']);
  });

  test('a survey point once, however many buildings share its frontage', () => {
    const scene = buildSceneFrom(
      buildUnnumberedBuilding({...FAR_PLOT, east: 0}),
      buildUnnumberedBuilding({...FAR_PLOT, west: 0}),
      buildSurveyPoint('5-3', [1, 29]),
    );

    expect(getNumbers(scene)).toEqual(['5-3']);
  });
});

describe('where a label sits', () => {
  test('at each entrance of one building', () => {
    const scene = buildSceneFrom(
      buildUnnumberedBuilding(FAR_PLOT),
      buildAddressNode('2', [-2, 30], {isEntrance: true}),
      buildAddressNode('4', [3, 30], {isEntrance: true}),
    );

    expect(getAnchors(scene)).toEqual([
      [-2, 30],
      [3, 30],
    ]);
  });

  test('on the wall that faces the viewer when the door is on the far side', () => {
    expect(
      getAnchors(buildSceneFrom(buildHouse('1', FAR_PLOT, [3, 40]))),
    ).toEqual([[0, 30]]);
  });

  test('on the visible part of a facade whose door is hidden', () => {
    const scene = buildSceneFrom(
      LINDEN_STREET,
      buildHouse('1', FAR_PLOT),
      buildUnnumberedBuilding({west: -9, east: 1, south: 15, north: 20}),
    );

    expect(getAnchors(scene)).toEqual([[expect.closeTo(3.5, 0), 30]]);
  });

  test("on the facade in view when the target's door is off screen", () => {
    const scene = buildSceneFrom(
      buildHouse('1', {west: -30, east: 30, south: 10, north: 20}, [25, 10]),
    );

    expect(getAnchors(scene, {targetId: 'way/1'})).toEqual([[0, 10]]);
  });

  test('ahead when the fix falls inside the target', () => {
    const view = {position: offsetFromOrigin(0, 13), targetId: 'way/17'};

    expect(getAnchors(terrace, view)).toEqual([[0, 16]]);
  });

  test('on the same wall after the frame of the scene changes', () => {
    const tile = buildTileFrom(buildHouse('1', FAR_PLOT, [3, 40]));
    const previousLabels = getLabels(buildScene([tile]));
    const scene = buildScene([
      buildTile({tileKey: getTileKey(offsetFromOrigin(500, 0))}),
      tile,
    ]);

    const [label] = layoutLabels(scene, buildView(), previousLabels);

    expect(toOffset(scene, label.anchor)).toEqual([0, 30]);
  });

  test.each([
    [12, 2.4],
    [3, 1.95],
  ])('from %d m, at a height of %d m', (distanceM, heightM) => {
    const [label] = getLabels(terrace, {
      position: offsetFromOrigin(0, 12 - distanceM),
    });

    expect(label.heightM).toBeCloseTo(heightM);
  });
});

describe('plate size', () => {
  test.each([
    [5, 48],
    [20, 34],
    [90, 28],
  ])('at %d m is %d dp', (northM, plateHeight) => {
    expect(
      getLabels(buildSceneFrom(buildAddressNode('1', [0, northM]))),
    ).toMatchObject([{plateHeight}]);
  });

  test('of the target is 62 dp at any distance', () => {
    const scene = buildSceneFrom(buildAddressNode('1', [0, 90]));

    expect(getLabels(scene, {targetId: 'node/1'})).toMatchObject([
      {plateHeight: 62},
    ]);
  });
});
