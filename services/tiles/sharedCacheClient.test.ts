import {buildAddressPoint, buildTile} from '../../test/builders';
import {replyWith} from '../../test/fakes/loopbackServer';
import {
  buildOverpassReply,
  startLoopbackSources,
} from '../../test/loopbackSources';

const OSM_TILE = buildTile({points: [buildAddressPoint({houseNumber: '17'})]});
const SURVEY_TILE = buildTile({
  sources: ['survey'],
  points: [
    buildAddressPoint({id: 'survey/1', houseNumber: '5-3', source: 'survey'}),
  ],
});

let sources;

beforeEach(async () => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
  sources = await startLoopbackSources();
  sources.overpass.setHandler(replyWith(200, buildOverpassReply('12')));
});

afterEach(() => sources.stopServers());

test('gets the tile from /tiles/z/x/y and leaves Overpass alone', async () => {
  sources.sharedCache.setHandler(replyWith(200, OSM_TILE));

  await sources.downloadTile();

  expect(sources.sharedCache.requests).toMatchObject([
    {method: 'GET', url: `/tiles/${OSM_TILE.tileKey}`},
  ]);
  expect(sources.overpass.requests).toEqual([]);
  expect(await sources.readStoredNumbers()).toEqual(['17']);
});

test.each([
  ['204', replyWith(204)],
  ['404', replyWith(404)],
  ['500 with a valid body', replyWith(500, OSM_TILE)],
  ['503', replyWith(503)],
  ['truncated JSON', replyWith(200, '{"points": [')],
  [
    'the page of a captive portal',
    replyWith(200, '<html>Sign in to Wi-Fi</html>'),
  ],
  ['JSON without points', replyWith(200, {sources: ['osm']})],
  ['another tile', replyWith(200, {...OSM_TILE, tileKey: '16/1/1'})],
  [
    'points of which none is valid',
    replyWith(200, {...OSM_TILE, points: [{number: 17}]}),
  ],
  [
    'a reply over 8 MB',
    response =>
      response.writeHead(200, {'Content-Length': 8_000_001}).write('{'),
  ],
  ['a closed connection', response => response.destroy()],
])('falls back to Overpass after %s', async (_name, handler) => {
  sources.sharedCache.setHandler(handler);

  await sources.downloadTile();

  expect(await sources.readStoredTile()).toMatchObject({
    source: 'overpass',
    tile: {points: [{houseNumber: '12'}]},
  });
});

test.each([
  [7_999, 'sharedCache'],
  [8_001, 'overpass'],
])(
  'a body that ends after %i ms gives a tile from %s',
  async (durationMs, expected) => {
    sources.sharedCache.setHandler(response => {
      response.write(' ');
      setTimeout(() => response.end(JSON.stringify(OSM_TILE)), durationMs);
    });

    const download = sources.downloadTile();
    await sources.sharedCache.waitForRequest();
    jest.advanceTimersByTime(durationMs);
    await download;

    expect(await sources.readStoredTile()).toHaveProperty('source', expected);
  },
);

test('skips a malformed point, outline and street, and keeps the rest', async () => {
  const outline = {id: 'way/1', rings: [[0, 0, 1, 0, 1, 1]]};
  const street = {id: 'way/2', kind: 'road', path: [0, 0, 1, 1]};
  sources.sharedCache.setHandler(
    replyWith(200, {
      ...OSM_TILE,
      points: [{...buildAddressPoint(), lat: 'north'}, ...OSM_TILE.points],
      outlines: [{id: 'way/3', rings: [[0, 0]]}, outline],
      streets: [null, street],
    }),
  );

  await sources.downloadTile();

  expect((await sources.readStoredTile()).tile).toMatchObject({
    points: [{houseNumber: '17'}],
    outlines: [outline],
    streets: [street],
  });
});

test('keeps a reply with points alone when Overpass fails', async () => {
  sources.sharedCache.setHandler(
    replyWith(200, {points: [buildAddressPoint({source: undefined})]}),
  );
  sources.overpass.setHandler(replyWith(504));

  await sources.downloadTile().catch(() => {});

  expect((await sources.readStoredTile()).tile.points).toMatchObject([
    {houseNumber: '17', source: 'sharedCache'},
  ]);
});

describe('a tile with survey data alone', () => {
  beforeEach(() => sources.sharedCache.setHandler(replyWith(200, SURVEY_TILE)));

  test('is completed from Overpass', async () => {
    await sources.downloadTile();

    expect(await sources.readStoredNumbers()).toEqual(['12', '5-3']);
  });

  test('is stored as incomplete when Overpass fails', async () => {
    sources.overpass.setHandler(replyWith(504));

    await sources.downloadTile().catch(() => {});

    const index = await sources.tileCache.loadIndex();
    expect(index.get(SURVEY_TILE.tileKey)).toMatchObject({
      pointCount: 1,
      isComplete: false,
    });
  });

  test.each(['overpass', 'sharedCache'])(
    'loses no address in a refresh while %s is down',
    async name => {
      await sources.downloadTile();
      sources[name].setHandler(replyWith(503));

      await sources.downloadTile().catch(() => {});

      expect(await sources.readStoredNumbers()).toEqual(['12', '5-3']);
    },
  );
});

describe('a tile that an OpenStreetMap extract covers in part', () => {
  beforeEach(() =>
    sources.sharedCache.setHandler(
      replyWith(200, {
        ...SURVEY_TILE,
        points: [...OSM_TILE.points, ...SURVEY_TILE.points],
        outlines: [{id: 'way/1', rings: [[0, 0, 1, 0, 1, 1]]}],
      }),
    ),
  );

  test('has that part replaced by the data from Overpass', async () => {
    await sources.downloadTile();

    expect((await sources.readStoredTile()).tile).toMatchObject({
      points: [{houseNumber: '12'}, {houseNumber: '5-3'}],
      outlines: [],
    });
  });

  test('keeps that part when Overpass fails', async () => {
    sources.overpass.setHandler(replyWith(504));

    await sources.downloadTile().catch(() => {});

    expect((await sources.readStoredTile()).tile).toMatchObject({
      points: [{houseNumber: '17'}, {houseNumber: '5-3'}],
      outlines: [{id: 'way/1'}],
    });
  });
});
