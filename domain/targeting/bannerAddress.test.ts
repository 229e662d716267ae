import {offsetFromOrigin} from '../../test/builders';
import {buildSceneFrom, TERRACE} from '../../test/sceneBuilders';
import {selectBannerAddress} from './bannerAddress';

const terrace = buildSceneFrom(...TERRACE);

const getNumberAfter = (...offsets) =>
  offsets.reduce(
    (previous, [east, north]) =>
      selectBannerAddress(terrace, offsetFromOrigin(east, north), previous),
    null,
  )?.houseNumber;

test('names the nearest door', () => {
  expect(getNumberAfter([3.5, 10])).toBe('19');
});

test('keeps its address while GPS drifts across the party wall', () => {
  expect(getNumberAfter([2.5, 10], [3.5, 10])).toBe('17');
});

test('follows the user to the next door', () => {
  expect(getNumberAfter([0, 10], [6, 10])).toBe('19');
});

test('names nothing 60 m from the nearest door', () => {
  expect(getNumberAfter([0, 10], [0, -48])).toBeUndefined();
});
