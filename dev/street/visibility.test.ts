import {sortVisibleWalls} from './visibility';

const viewpoint = {eye: {east: 0, north: 0}, headingDeg: 0, pitchDeg: 0};

const buildSouthFacingWall = ({north, west = -3, east = 3, heightM = 6}) => ({
  start: {east: west, north},
  end: {east, north},
  center: {east: (west + east) / 2, north},
  normal: {east: 0, north: -1},
  style: {heightM},
});

test('a long wall follows the wall that it covers, although its centre is farther away', () => {
  const longWall = buildSouthFacingWall({north: 10, east: 100});
  const coveredWall = buildSouthFacingWall({north: 12, heightM: 15});

  expect(sortVisibleWalls([longWall, coveredWall], viewpoint)).toEqual([
    coveredWall,
    longWall,
  ]);
});

test('omits a wall that is entirely hidden', () => {
  const nearWall = buildSouthFacingWall({north: 10});
  const hiddenWall = buildSouthFacingWall({north: 30});

  expect(sortVisibleWalls([nearWall, hiddenWall], viewpoint)).toEqual([
    nearWall,
  ]);
});
