import {
  buildAddressPoint,
  buildTile,
  offsetFromOrigin,
} from '../../test/builders';
import {buildScene} from '../scene/buildScene';
import {findNearAddress} from './findNearAddress';

test.each([
  [29, '17 Linden Street'],
  [31, undefined],
])('describes a position %d m from number 17 as near %s', (eastM, expected) => {
  const scene = buildScene([buildTile({points: [buildAddressPoint()]})]);

  expect(findNearAddress(scene, offsetFromOrigin(eastM, 0))).toBe(expected);
});
