import {once} from 'node:events';
import {createServer as createHttpServer} from 'node:http';
import * as v from 'valibot';
import {createTileHandler} from '../dev/server/tileHandler';
import {tileSchema} from '../models/tile';
import {buildAddressPoint, buildTile} from '../test/builders';
import {describeWithDatabase} from '../test/server/testDatabase';
import {createServer} from './http/createServer';

const TILE = buildTile({
  points: [buildAddressPoint()],
  outlines: [{id: 'way/2', rings: [[0, 0, 1, 0, 1, 1]]}],
  streets: [{id: 'way/3', kind: 'road', path: [0, 0, 1, 1]}],
});
const EMPTY_TILE = buildTile({tileKey: '16/0/0'});

const defineContractTests = getPort => {
  const requestTile = (path, options) =>
    fetch(`http://127.0.0.1:${getPort()}/tiles/${path}`, options);

  test.each([
    ['a covered tile', TILE],
    ['a covered tile without data', EMPTY_TILE],
  ])('serves %s in the tile schema', async (_description, tile) => {
    const response = await requestTile(tile.tileKey);

    expect(v.parse(tileSchema, await response.json())).toEqual(tile);
  });

  test.each([
    ['16/65535/0', 404],
    ['16/0', 404],
    ['15/0/0', 400],
    ['16/65536/0', 400],
    ['16/-1/0', 400],
    ['16/0/1.5', 400],
    ['16/x/y', 400],
  ])('answers /tiles/%s with status %i', async (path, expectedStatus) => {
    expect((await requestTile(path)).status).toBe(expectedStatus);
  });

  test('is read-only', async () => {
    expect((await requestTile(TILE.tileKey, {method: 'DELETE'})).status).toBe(
      404,
    );
  });

  test('lets a shared HTTP cache store a tile', async () => {
    const {headers} = await requestTile(TILE.tileKey);

    expect(headers.get('Cache-Control')).toMatch(/^public, max-age=/);
  });

  test('answers 304 for an unchanged ETag', async () => {
    const {headers} = await requestTile(TILE.tileKey);

    const response = await requestTile(TILE.tileKey, {
      headers: {'If-None-Match': headers.get('ETag')},
    });

    expect(response.status).toBe(304);
  });
};

describe('the fake tile server', () => {
  const server = createHttpServer(createTileHandler([TILE, EMPTY_TILE]));
  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => server.close().closeAllConnections());

  defineContractTests(() => server.address().port);
});

describeWithDatabase('the real tile server', database => {
  let server;
  beforeEach(async () => {
    await database.storeTiles([TILE, EMPTY_TILE]);
    server = createServer(database.url, false);
    await server.listen({host: '127.0.0.1', port: 0});
  });
  afterEach(() => server.close());

  defineContractTests(() => server.addresses()[0].port);
});
