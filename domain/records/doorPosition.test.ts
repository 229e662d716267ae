import {ORIGIN} from '../../test/builders';
import {buildSceneFrom, TERRACE} from '../../test/sceneBuilders';
import {getDistanceM} from '../geo/geodesy';
import {getDoorPosition} from './doorPosition';

test('is on the front wall of a house that spans 12 m to 22 m north', () => {
  const door = getDoorPosition(buildSceneFrom(...TERRACE), 'way/17');

  expect(getDistanceM(ORIGIN, door)).toBeCloseTo(12, 0);
});

test('is null for an address that is not loaded', () => {
  expect(getDoorPosition(buildSceneFrom(...TERRACE), 'way/99')).toBeNull();
});
