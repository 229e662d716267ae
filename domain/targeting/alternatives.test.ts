import fc from 'fast-check';
import {
  buildAddressNode,
  buildAim,
  buildHouse,
  buildSceneFrom,
  buildUnnumberedBuilding,
  TERRACE,
} from '../../test/sceneBuilders';
import {getVectorBearingDeg} from '../geo/angles';
import {selectTarget} from './selectTarget';

const terrace = buildSceneFrom(...TERRACE);
const WIDE_PLOT = {west: -12, east: 12, south: 12, north: 22};

/** The numbers on the target card, the target's first, after each of `aims` in turn. */
const getCards = (scene, aims) => {
  let target = null;
  return aims.map(aim => {
    target = selectTarget(scene, buildAim(aim), target);
    return [target.point, ...target.alternatives].map(
      ({houseNumber}) => houseNumber,
    );
  });
};

test('offers both neighbours of a terraced house, the more likely first', () => {
  expect(getCards(terrace, [{headingDeg: 5}])).toEqual([['17', '19', '15']]);
});

test('offers nothing for the middle of a wide building', () => {
  const scene = buildSceneFrom(
    buildHouse('1', WIDE_PLOT),
    buildHouse('3', {...WIDE_PLOT, west: 12, east: 20}),
  );

  expect(getCards(scene, [{}])).toEqual([['1']]);
});

test('offers nothing for a terraced house with an exact fix', () => {
  expect(getCards(terrace, [{accuracyM: 1}])).toEqual([['17']]);
});

test('does not offer a house behind the user', () => {
  const scene = buildSceneFrom(
    buildHouse('17', {...WIDE_PLOT, west: -3, east: 3}),
    buildHouse('19', {...WIDE_PLOT, west: 3, east: 9}),
    buildHouse('16', {west: -3, east: 3, south: -14, north: -4}),
  );

  expect(getCards(scene, [{}])).toEqual([['17', '19']]);
});

test("never repeats the target's plate", () => {
  const scene = buildSceneFrom(
    buildUnnumberedBuilding(WIDE_PLOT),
    buildAddressNode('8', [0, 13], {id: 'node/1', street: 'Oak Street'}),
    buildAddressNode('8', [5, 13], {id: 'node/2', street: 'Elm Street'}),
    buildAddressNode('6', [-5, 13]),
  );

  expect(getCards(scene, [{}])).toEqual([['8', '6']]);
});

test('offers the narrow house under the reticle when a poor fix favours wider ones', () => {
  const scene = buildSceneFrom(
    buildHouse('1', {...WIDE_PLOT, east: -1}),
    buildHouse('3', {...WIDE_PLOT, west: -1, east: 1}),
    buildHouse('5', {...WIDE_PLOT, west: 1, east: 8}),
    buildHouse('7', {...WIDE_PLOT, west: 8, east: 20}),
  );

  expect(getCards(scene, [{accuracyM: 15}])).toEqual([['1', '3', '5']]);
});

test('compass noise of ±1° changes the target at most once, at any heading', () => {
  const noise = fc.array(fc.double({min: -1, max: 1, noNaN: true}), {
    minLength: 15,
    maxLength: 15,
  });
  fc.assert(
    fc.property(
      fc.integer({min: -60, max: 60}),
      noise,
      (headingDeg, noiseDeg) => {
        const numbers = getCards(
          terrace,
          noiseDeg.map(offsetDeg => ({headingDeg: headingDeg + offsetDeg})),
        ).map(([houseNumber]) => houseNumber);
        const changeCount = numbers
          .slice(1)
          .filter(
            (houseNumber, index) => houseNumber !== numbers[index],
          ).length;

        expect(changeCount).toBeLessThanOrEqual(1);
      },
    ),
  );
});

test('noise does not swap two equally likely alternatives', () => {
  const [first, ...rest] = getCards(terrace, [
    {headingDeg: 1},
    {headingDeg: -1},
    {headingDeg: 1},
  ]);

  expect(rest).toEqual([first, first]);
});

test.each([
  ['19', 6],
  ['21', 12],
  ['25', 24],
])(
  'a slow pan has reached %s by the time the reticle is on its door',
  (houseNumber, eastM) => {
    const doorBearingDeg = getVectorBearingDeg(eastM, 12);
    const aims = Array.from({length: 61}, (_, step) => ({
      headingDeg: (doorBearingDeg * step) / 60,
    }));

    expect(getCards(terrace, aims).at(-1)[0]).toBe(houseNumber);
  },
);

test('the target follows the reticle to the next door at an accuracy of 40 m', () => {
  const cards = getCards(terrace, [
    {accuracyM: 40, headingDeg: getVectorBearingDeg(-6, 12)},
    {accuracyM: 40},
  ]);

  expect(cards.map(([houseNumber]) => houseNumber)).toEqual(['15', '17']);
});
