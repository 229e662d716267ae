import fc from 'fast-check';
import {offsetFromOrigin} from '../../test/builders';
import {
  buildAddressNode,
  buildAim,
  buildHouse,
  buildRing,
  buildSceneFrom,
  buildStreet,
  buildSurveyPoint,
  buildUnnumberedBuilding,
  LINDEN_STREET,
  TERRACE,
} from '../../test/sceneBuilders';
import {getVectorBearingDeg} from '../geo/angles';
import {selectTarget} from './selectTarget';

const terrace = buildSceneFrom(...TERRACE);
const WIDE_PLOT = {west: -12, east: 12, south: 12, north: 22};

const getTarget = (scene, aim = {}) => selectTarget(scene, buildAim(aim), null);
const getNumber = (scene, aim = {}) =>
  getTarget(scene, aim).point?.houseNumber ?? null;

describe('with outlines', () => {
  test.each([-7, -2, 0, 10, 35])(
    'names the house ahead at pitch %d°',
    pitchDeg => {
      expect(getNumber(terrace, {pitchDeg})).toBe('17');
    },
  );

  test.each([
    ['19', 6],
    ['21', 12],
    ['23', 18],
    ['25', 24],
    ['27', 30],
  ])(
    'names %s when aiming obliquely at its door, %d m along',
    (houseNumber, eastM) => {
      const aim = {
        position: offsetFromOrigin(0, 3),
        headingDeg: getVectorBearingDeg(eastM, 9),
      };

      expect(getNumber(terrace, aim)).toBe(houseNumber);
    },
  );

  test('names a lone house 90 m away', () => {
    const scene = buildSceneFrom(
      buildHouse('1', {west: -4, east: 4, south: 90, north: 98}),
    );

    expect(getNumber(scene, {pitchDeg: 8})).toBe('1');
  });

  test('takes the match distance to the outline, not to its centre', () => {
    const scene = buildSceneFrom(buildHouse('1', {...WIDE_PLOT, north: 80}));

    expect(getTarget(scene, {measuredDistanceM: 9}).matchDistanceM).toBeCloseTo(
      3,
      1,
    );
  });

  test('looks out of a building that GPS error has put the fix in', () => {
    const scene = buildSceneFrom(
      ...TERRACE,
      buildHouse('2', {west: -9, east: 9, south: -14, north: -4}),
    );

    expect(getNumber(scene, {position: offsetFromOrigin(0, -6)})).toBe('17');
  });

  test('names a building from its courtyard', () => {
    const house = buildHouse('1', {west: -30, east: 30, south: -30, north: 30});
    house.outlines[0].rings.push(
      buildRing({west: -15, east: 15, south: -15, north: 20}),
    );

    expect(getTarget(buildSceneFrom(house))).toMatchObject({
      point: {houseNumber: '1'},
      range: {distanceM: expect.closeTo(20, 1)},
    });
  });

  test.each([
    [-25, '2'],
    [25, '4'],
  ])(
    'heading %d° names entrance %s of one building',
    (headingDeg, houseNumber) => {
      const scene = buildSceneFrom(
        buildUnnumberedBuilding(WIDE_PLOT),
        buildAddressNode('2', [-6, 12], {isEntrance: true}),
        buildAddressNode('4', [6, 11.5], {isEntrance: true}),
      );

      expect(getNumber(scene, {headingDeg})).toBe(houseNumber);
    },
  );

  test('counts every position of a repeated address', () => {
    const scene = buildSceneFrom(
      buildUnnumberedBuilding(WIDE_PLOT),
      buildAddressNode('2', [-11, 20], {
        repeatPositions: [offsetFromOrigin(0, 13)],
      }),
      buildAddressNode('4', [9, 13]),
    );

    expect(getNumber(scene)).toBe('2');
  });

  test.each([
    [26, '1'],
    [24, null],
  ])(
    'a distance measured as %d m to a wall mapped at 40 m gives %s',
    (measuredDistanceM, houseNumber) => {
      const scene = buildSceneFrom(
        buildHouse('1', {...WIDE_PLOT, south: 40, north: 50}),
      );

      expect(getNumber(scene, {measuredDistanceM})).toBe(houseNumber);
    },
  );

  test('aiming at the ground far short of a wall names nothing', () => {
    const scene = buildSceneFrom(
      buildHouse('1', {...WIDE_PLOT, south: 40, north: 50}),
    );

    expect(getNumber(scene, {pitchDeg: -30})).toBeNull();
  });

  test('the house under the reticle wins a near tie at an accuracy of 40 m', () => {
    const scene = buildSceneFrom(
      buildHouse('15', {...WIDE_PLOT, west: -13, east: -3}),
      buildHouse('17', {...WIDE_PLOT, west: -3, east: 3}),
    );

    expect(getNumber(scene, {accuracyM: 40, measuredDistanceM: 12})).toBe('17');
  });

  test('any reading gives a range of 1 to 100 m and a finite match distance', () => {
    const offsetsM = fc.integer({min: -60, max: 60});
    const aims = fc.record({
      position: fc
        .tuple(offsetsM, offsetsM)
        .map(([east, north]) => offsetFromOrigin(east, north)),
      accuracyM: fc.integer({min: 0, max: 2000}),
      headingDeg: fc.integer({min: 0, max: 360}),
      pitchDeg: fc.integer({min: -90, max: 90}),
    });
    fc.assert(
      fc.property(aims, aim => {
        const {range, matchDistanceM} = getTarget(terrace, aim);

        expect(range.distanceM).toBeGreaterThanOrEqual(1);
        expect(range.distanceM).toBeLessThanOrEqual(100);
        expect(Number.isFinite(matchDistanceM)).toBe(true);
      }),
    );
  });
});

describe('along a street', () => {
  const street = buildStreet('High Street', [0, -100], [0, 200]);

  test('names the house under the reticle, not a nearer one to the side', () => {
    const scene = buildSceneFrom(
      street,
      buildHouse('7', {west: -20, east: -7, south: 45, north: 55}),
      buildHouse('40', {west: -3, east: 3, south: 75, north: 85}),
    );

    expect(getNumber(scene)).toBe('40');
  });

  test('with no wall under the reticle, names the house nearest to it on screen', () => {
    const scene = buildSceneFrom(
      street,
      buildHouse('2', {west: 4, east: 14, south: 0, north: 35}),
      buildHouse('4', {west: 4, east: 14, south: 35, north: 90}),
    );

    expect(getNumber(scene)).toBe('4');
  });
});

describe('an address without an outline', () => {
  const address = buildAddressNode('1', [1, 9]);
  const distantHouse = buildHouse('90', {
    west: -60,
    east: 60,
    south: 60,
    north: 70,
  });

  test('wins over a mapped house beside it', () => {
    const scene = buildSceneFrom(
      buildAddressNode('1', [0, 16]),
      buildHouse('3', {...WIDE_PLOT, west: 3}),
    );

    expect(getNumber(scene)).toBe('1');
  });

  test('hides a mapped wall far behind it', () => {
    expect(getNumber(buildSceneFrom(address, distantHouse))).toBe('1');
  });

  test('does not hide a wall whose distance is measured', () => {
    expect(
      getNumber(buildSceneFrom(address, distantHouse), {measuredDistanceM: 60}),
    ).toBe('90');
  });

  test('is offered when the estimated distance overshoots it', () => {
    const scene = buildSceneFrom(address, buildAddressNode('90', [0, 43]));

    expect(getTarget(scene, {pitchDeg: -2})).toMatchObject({
      point: {houseNumber: '90'},
      alternatives: [{houseNumber: '1'}],
    });
  });
});

describe('an unnumbered building', () => {
  const unnumbered = buildUnnumberedBuilding({...WIDE_PLOT, west: -3, east: 3});
  const neighbor = buildHouse('19', {...WIDE_PLOT, west: 3});

  test('is left to the geocoder, with its neighbour as a candidate', () => {
    expect(getTarget(buildSceneFrom(unnumbered, neighbor))).toMatchObject({
      point: null,
      alternatives: [{houseNumber: '19'}],
    });
  });

  test("is not given its only neighbour's number near their party wall", () => {
    expect(
      getNumber(buildSceneFrom(unnumbered, neighbor), {headingDeg: 12}),
    ).toBeNull();
  });
});

describe('the nearest-point rule', () => {
  test.each([
    [14.9, '1'],
    [15.1, null],
  ])(
    'without outlines, a point %d m from the target point gives %s',
    (eastM, houseNumber) => {
      const scene = buildSceneFrom(buildAddressNode('1', [eastM, 20]));

      expect(getNumber(scene, {measuredDistanceM: 20})).toBe(houseNumber);
    },
  );

  test('without outlines, takes the nearest point and offers no other', () => {
    const scene = buildSceneFrom(
      buildAddressNode('1', [-4, 20]),
      buildAddressNode('3', [3, 20]),
    );

    expect(getTarget(scene, {measuredDistanceM: 20})).toMatchObject({
      point: {houseNumber: '3'},
      matchDistanceM: expect.closeTo(3, 1),
      alternatives: [],
    });
  });

  test('in manual mode, reaches a house behind the terrace', () => {
    const scene = buildSceneFrom(
      ...TERRACE,
      buildHouse('17A', {west: -3, east: 3, south: 27, north: 35}),
    );

    expect(getNumber(scene, {manualDistanceM: 30})).toBe('17A');
  });
});

describe('in a Japanese block', () => {
  const frontages = [
    LINDEN_STREET,
    buildSurveyPoint('5-2', [15, 11]),
    buildSurveyPoint('5-3', [0, 11]),
    buildSurveyPoint('5-4', [-15, 11]),
  ];

  test('names the frontage aimed at, with both neighbours as candidates', () => {
    const {point, alternatives} = getTarget(
      buildSceneFrom(...frontages, buildUnnumberedBuilding(WIDE_PLOT)),
      {accuracyM: 1, headingDeg: 5},
    );

    expect(
      [point, ...alternatives].map(({houseNumber}) => houseNumber),
    ).toEqual(['5-3', '5-2', '5-4']);
  });

  test('ignores a nearer point of the block across the lane', () => {
    const scene = buildSceneFrom(
      ...frontages,
      buildUnnumberedBuilding(WIDE_PLOT),
      buildSurveyPoint('6-9', [5, 9]),
    );

    expect(getNumber(scene, {position: offsetFromOrigin(5, 0)})).toBe('5-3');
  });

  test('prefers the number tagged on the building', () => {
    expect(
      getNumber(buildSceneFrom(...frontages, buildHouse('5-4', WIDE_PLOT))),
    ).toBe('5-4');
  });
});
