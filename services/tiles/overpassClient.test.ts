import {ORIGIN} from '../../test/builders';
import {replyWith} from '../../test/fakes/loopbackServer';
import {
  buildOverpassReply,
  startLoopbackSources,
} from '../../test/loopbackSources';

const createErrorPage = message =>
  '<?xml version="1.0" encoding="UTF-8"?><html><head><title>OSM3S Response</title></head>' +
  `<body><p><strong style="color:#FF0000">Error</strong>: ${message}</p></body></html>`;

const replyWithPage = (status, message) =>
  replyWith(status, createErrorPage(message));

const replyWithRemark = (remark, reply = {elements: []}) =>
  replyWith(200, {...reply, remark: `runtime error: ${remark}`});

const DISPATCHER = 'Dispatcher_Client::request_read_and_idx';

const FAILURES = [
  [
    '406 for the User-Agent',
    replyWith(406, '<title>406 Not Acceptable</title>'),
  ],
  ['429 rate limit', replyWithPage(429, `${DISPATCHER}::rate_limited`)],
  ['504 too busy', replyWithPage(504, `${DISPATCHER}::timeout`)],
  ['504 database off', replyWithPage(504, 'The dispatcher is turned off.')],
  ['400 parse error', replyWithPage(400, 'line 2: parse error')],
  [
    '200 with a timeout remark',
    replyWithRemark('Query timed out in "query" at line 4 after 2 seconds.'),
  ],
  [
    '200 with "ran out of memory"',
    replyWithRemark('Query ran out of memory in "query"'),
  ],
  [
    '200 with "run out of memory"',
    replyWithRemark('Query run out of memory using about 2048 MB'),
  ],
  [
    '200 with partial elements',
    replyWithRemark('Query timed out in "print"', buildOverpassReply('99')),
  ],
  [
    '200 duplicate query page',
    replyWithPage(200, `${DISPATCHER}::duplicate_query`),
  ],
  [
    '200 file error page',
    replyWithPage(200, 'runtime error: open64: 2 No such file or directory'),
  ],
  ['200 without elements', replyWith(200, {version: 0.6})],
  ['200 with truncated JSON', replyWith(200, '{"elements": [{"type": "no')],
  ['500 with no body', replyWith(500)],
  ['502 from a proxy', replyWith(502, 'Bad Gateway')],
  [
    'a connection closed before any reply, as in a TLS error',
    response => response.destroy(),
  ],
];

let sources;

beforeEach(async () => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
  sources = await startLoopbackSources();
  sources.overpass.setHandler(replyWith(200, buildOverpassReply('12')));
});

afterEach(() => sources.stopServers());

const attemptDownload = () => sources.downloadTile().catch(() => {});

describe.each(FAILURES)('%s', (_name, handler) => {
  test('is a failure that caches nothing', async () => {
    sources.overpass.setHandler(handler);

    await expect(sources.downloadTile()).rejects.toHaveProperty('reason');

    expect(await sources.readStoredTile()).toBeNull();
  });

  test('leaves the stored tile as it was', async () => {
    await sources.downloadTile();
    sources.overpass.setHandler(handler);

    await attemptDownload();

    expect(await sources.readStoredNumbers()).toEqual(['12']);
  });
});

test('posts a form with a query that does not contain the position', async () => {
  await sources.downloadTile();

  const [{method, url, body}] = sources.overpass.requests;
  const query = new URLSearchParams(body).get('data');
  expect([method, url]).toEqual(['POST', '/api/interpreter']);
  expect(query).toMatch(/^\[out:json\]/);
  expect(query).not.toContain(String(ORIGIN.lat));
});

test.each([
  ['no elements', {elements: []}, []],
  [
    'a remark that is not an error',
    {...buildOverpassReply('12'), remark: 'runtime remark: Timeout is 25'},
    ['12'],
  ],
  [
    'a malformed element',
    {elements: [null, {type: 'way'}, ...buildOverpassReply('12').elements]},
    ['12'],
  ],
])('caches a reply with %s', async (_name, reply, expected) => {
  sources.overpass.setHandler(replyWith(200, reply));

  await sources.downloadTile();

  expect(await sources.readStoredNumbers()).toEqual(expected);
});

test('waits longer than the 15 s that the server may queue a request', async () => {
  sources.overpass.setHandler(response =>
    setTimeout(replyWith(200, buildOverpassReply('12')), 40_000, response),
  );

  const download = sources.downloadTile();
  await sources.overpass.waitForRequest();
  jest.advanceTimersByTime(40_000);
  await download;

  expect(await sources.readStoredNumbers()).toEqual(['12']);
});

test('times out after 60 s', async () => {
  sources.overpass.setHandler(() => {});

  const download = sources.downloadTile();
  await sources.overpass.waitForRequest();
  jest.advanceTimersByTime(60_000);

  await expect(download).rejects.toHaveProperty('reason', 'unreachable');
});

test('refuses a reply that declares over 32 MB without waiting for its body', async () => {
  sources.overpass.setHandler(response =>
    response.writeHead(200, {'Content-Length': 32_000_001}).write('{'),
  );

  await expect(sources.downloadTile()).rejects.toHaveProperty(
    'reason',
    'replyTooLarge',
  );
});

test('refuses a reply of undeclared length once it exceeds 32 MB', async () => {
  jest.useRealTimers();
  sources.overpass.setHandler(response =>
    response.write(Buffer.alloc(32_000_001, ' ')),
  );

  await expect(sources.downloadTile()).rejects.toHaveProperty(
    'reason',
    'replyTooLarge',
  );
});

test('holds a second request until the first has its reply', async () => {
  sources.overpass.setHandler(replyWith(429));

  await Promise.all([attemptDownload(), attemptDownload()]);

  expect(sources.overpass.requests).toHaveLength(1);
});

test.each([
  [[29_999], 1],
  [[30_000], 2],
  [[30_000, 59_999], 2],
  [[30_000, 60_000], 3],
  [[30_000, 60_000, 120_000, 240_000, 240_000], 6],
])(
  'backs off after a 429: attempts after %j ms send %i requests',
  async (delaysMs, expected) => {
    sources.overpass.setHandler(replyWith(429));
    await attemptDownload();

    for (const delayMs of delaysMs) {
      jest.advanceTimersByTime(delayMs);
      await attemptDownload();
    }

    expect(sources.overpass.requests).toHaveLength(expected);
  },
);

test.each([
  ['ends the back-off of a lost connection', response => response.destroy(), 2],
  ['keeps the back-off of a 429', replyWith(429), 1],
])('a reconnection %s', async (_name, handler, expected) => {
  sources.overpass.setHandler(handler);
  await attemptDownload();

  sources.isOnline.setValue(false);
  sources.isOnline.setValue(true);
  await attemptDownload();

  expect(sources.overpass.requests).toHaveLength(expected);
});

test('does not prolong a back-off when the clock is set back', async () => {
  sources.overpass.setHandler(replyWith(429));
  await attemptDownload();

  jest.setSystemTime(Date.now() - 3_600_000);
  await attemptDownload();

  expect(sources.overpass.requests).toHaveLength(2);
});
