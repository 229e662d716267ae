import {
  buildAddressPoint,
  buildTile,
  offsetFromOrigin,
} from '../../test/builders';
import {mergeTiles} from './mergeTiles';

const OSM_TILE = buildTile({
  points: [buildAddressPoint({id: 'node/1', houseNumber: '17'})],
});

test.each([
  ['drops a point with the same id', {id: 'node/1', houseNumber: '19'}, 1],
  ['drops the same number 5 m away', {id: 'a', ...offsetFromOrigin(5, 0)}, 1],
  ['keeps the same number 50 m away', {id: 'a', ...offsetFromOrigin(50, 0)}, 2],
  ['keeps another number', {id: 'a', houseNumber: '19'}, 2],
  ['keeps a survey point with the same number', {id: 'a', source: 'survey'}, 2],
])('%s', (_name, overrides, expected) => {
  const partialTile = buildTile({
    sources: [],
    points: [buildAddressPoint(overrides)],
  });

  expect(mergeTiles(OSM_TILE, partialTile).points).toHaveLength(expected);
});
