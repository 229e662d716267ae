import {gunzipSync} from 'node:zlib';
import {parseTileKey} from '../../domain/geo/tiles';
import {buildAddressPoint, buildTile} from '../../test/builders';
import {describeWithDatabase} from '../../test/server/testDatabase';
import {createServer} from './createServer';

const TILE = buildTile({points: [buildAddressPoint()]});
const TILE_URL = `/tiles/${TILE.tileKey}`;

describeWithDatabase('createServer', database => {
  let server;
  let logText;

  beforeEach(async () => {
    await database.storeTiles([TILE]);
    logText = '';
    server = createServer(database.url, {
      base: null,
      timestamp: false,
      stream: {write: line => (logText += line)},
    });
  });

  afterEach(async () => {
    await server.close();
    await database.setAvailability(true);
  });

  test('sends the stored gzip body to a client that accepts it', async () => {
    const response = await server.inject({
      url: TILE_URL,
      headers: {'accept-encoding': 'gzip, br'},
    });

    expect(response.headers['content-encoding']).toBe('gzip');
    expect(JSON.parse(gunzipSync(response.rawPayload))).toEqual(TILE);
  });

  test.each([{}, {'accept-encoding': 'gzip;q=0'}])(
    'sends plain JSON for the headers %j',
    async headers => {
      expect((await server.inject({url: TILE_URL, headers})).json()).toEqual(
        TILE,
      );
    },
  );

  describe.each([TILE_URL, '/health'])('GET %s', url => {
    test('answers an uncacheable 503 while the database is down', async () => {
      await database.setAvailability(false);

      expect(await server.inject(url)).toMatchObject({
        statusCode: 503,
        headers: {'cache-control': 'no-store'},
      });
    });

    test('recovers when the database is back', async () => {
      await server.inject('/health');
      await database.setAvailability(false);
      await server.inject(url);

      await database.setAvailability(true);

      expect((await server.inject(url)).statusCode).toBe(200);
    });
  });

  test('logs neither a client address nor a tile key', async () => {
    const {x, y} = parseTileKey(TILE.tileKey);
    const requestUrl = url => server.inject({url, remoteAddress: '127.0.0.77'});

    await requestUrl(TILE_URL);
    await requestUrl(`${TILE_URL}/unknown`);
    await requestUrl(`${TILE_URL}%`);
    await database.setAvailability(false);
    await requestUrl(`/tiles/16/${x}/${y + 1}`);

    expect(logText).toContain('Database query failed');
    expect(logText).not.toContain('127.0.0.77');
    expect(logText).not.toContain(String(x));
  });
});
