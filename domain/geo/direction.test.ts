import {getRelativeDirection} from './direction';

test.each([
  [2, 'ahead'],
  [3, 'aheadRight'],
  [337, 'aheadLeft'],
  [80, 'right'],
  [260, 'left'],
  [170, 'behind'],
])('facing 350°, bearing %d° is %s', (bearingDeg, expected) => {
  expect(getRelativeDirection(350, bearingDeg)).toBe(expected);
});
