import {toLocalPoint} from '../../domain/geo/localFrame';
import {readOsmElements} from '../../domain/osm/readOsmElements';
import {splitIntoTiles} from '../../domain/osm/splitIntoTiles';
import {getDirection} from '../../domain/scene/planar';
import {buildTile} from '../../test/builders';
import {createEastonElements} from '../demoTown/easton';
import {buildStreetModel} from '../street/streetModel';
import {castRay} from '../street/visibility';
import {findStartPose} from './findStartPose';

test('faces a wall that has a door', () => {
  const tiles = splitIntoTiles(readOsmElements(createEastonElements(), ''));

  const {position, headingDeg} = findStartPose(tiles);

  const {frame, walls} = buildStreetModel(tiles, position);
  const [hit] = castRay(
    walls,
    toLocalPoint(frame, position),
    getDirection(headingDeg),
  );
  expect(hit.wall.doorOffsetsM).toHaveLength(1);
});

test('rejects an area without addresses', () => {
  expect(() => findStartPose([buildTile()])).toThrow('at least one address');
});
