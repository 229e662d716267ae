import {once} from 'node:events';
import {createServer} from 'node:http';
import {buildAddressPoint, buildTile} from '../../test/builders';
import {createTileHandler} from './tileHandler';

const tile = buildTile({points: [buildAddressPoint()]});
const server = createServer(
  createTileHandler([tile, buildTile({tileKey: '16/0/0'})]),
);

const requestTile = (path, headers = {}) =>
  fetch(`http://127.0.0.1:${server.address().port}/tiles/${path}`, {headers});

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));

afterAll(() => {
  server.close();
  server.closeAllConnections();
});

test('serves a covered tile', async () => {
  const response = await requestTile(tile.tileKey);

  expect(await response.json()).toEqual(tile);
});

test.each([
  ['16/0/0', 200],
  ['16/65535/0', 404],
  ['16/0', 404],
  ['15/0/0', 400],
  ['16/65536/0', 400],
  ['16/-1/0', 400],
  ['16/0/1.5', 400],
])('answers /tiles/%s with status %i', async (path, expectedStatus) => {
  expect((await requestTile(path)).status).toBe(expectedStatus);
});

test('answers 304 for an unchanged ETag', async () => {
  const {headers} = await requestTile(tile.tileKey);

  const response = await requestTile(tile.tileKey, {
    'If-None-Match': headers.get('ETag'),
  });

  expect(response.status).toBe(304);
});
