import {getTileKey} from '../../domain/geo/tiles';
import {buildAddressPoint, buildTile} from '../../test/builders';
import {
  buildSurveyFiles,
  buildZip,
  writeDirectory,
  YAESU,
} from '../../test/server/inputFiles';
import {describeWithDatabase} from '../../test/server/testDatabase';
import {importSurvey} from './importSurvey';

const TILE_KEY = getTileKey(YAESU);
const ADDRESSES = 'mt_rsdtdsp_rsdt.csv';
const POSITIONS = 'mt_rsdtdsp_rsdt_pos.csv';
const FILES = buildSurveyFiles([{number: 3}]);

const mapLines = (text, mapLine) => text.split('\n').map(mapLine).join('\n');

const zipFiles = async files => {
  const archives = {};
  for (const [fileName, text] of Object.entries(files)) {
    archives[fileName.replace('.csv', '_pref13.csv.zip')] = await buildZip({
      [fileName]: text,
    });
  }
  return archives;
};

describeWithDatabase('importSurvey', database => {
  const importDirectory = directory =>
    database.runImporter(context => importSurvey(context, directory));
  const importFiles = files => importDirectory(writeDirectory(files));
  const listShortAddresses = async () =>
    (await database.requestTile(TILE_KEY)).points.map(
      point => point.shortAddress,
    );

  test('joins the three tables into an AddressPoint', async () => {
    await importFiles(FILES);

    expect(await database.requestTile(TILE_KEY)).toMatchObject({
      sources: ['survey'],
      points: [
        {
          ...YAESU,
          id: 'survey/1310240001001/005/003',
          blockId: 'survey/1310240001001/005',
          houseNumber: '5-3',
          fullAddress: '東京都中央区八重洲一丁目5-3',
          romanizedAddress: '5-3, Yaesu 1-Chome, Chuo-ku, Tokyo',
          source: 'survey',
        },
      ],
    });
  });

  test('romanizes the reading of a town that has no romanized name', async () => {
    await importFiles({
      ...FILES,
      'mt_town.csv': FILES['mt_town.csv'].replace('Yaesu', ''),
    });

    expect((await database.requestTile(TILE_KEY)).points).toMatchObject([
      {romanizedAddress: '5-3, Yaesu 1-Chome, Chuo-ku, Tokyo'},
    ]);
  });

  test('reads the tables zipped as distributed', async () => {
    await importFiles(await zipFiles(FILES));

    expect(await listShortAddresses()).toEqual(['八重洲一丁目5-3']);
  });

  test.each([
    [
      'a byte order mark and CRLF',
      text => `\ufeff${text.replaceAll('\n', '\r\n')}`,
    ],
    ['empty rows', text => `\n${text.replace('\n', '\n,,,\n\n')}\n\n`],
    [
      'reversed columns',
      text => mapLines(text, line => line.split(',').reverse().join()),
    ],
    ['semicolons', text => text.replaceAll(',', ';')],
    ['tabs', text => text.replaceAll(',', '\t')],
    ['an upper-case header', text => text.toUpperCase()],
    ['no leading zeros', text => text.replace(/,0+/g, ',')],
  ])('reads a table with %s', async (_description, rewriteText) => {
    await importFiles({...FILES, [POSITIONS]: rewriteText(FILES[POSITIONS])});

    expect(await listShortAddresses()).toEqual(['八重洲一丁目5-3']);
  });

  test('accounts for every row that it does not serve', async () => {
    const addresses = [
      {number: 1},
      {number: 1},
      {number: 2, abolishedOn: '2020-04-01'},
      {number: 3, position: null},
      {number: 4, chome: 9},
    ];

    expect(await importFiles(buildSurveyFiles(addresses))).toMatchObject({
      'Address rows': 5,
      Served: 1,
      'Skipped, duplicate': 1,
      'Skipped, abolished': 1,
      'Skipped, no position': 1,
      'Skipped, no town': 1,
    });
  });

  test('a repeated import stores the same bytes', async () => {
    const directory = writeDirectory(
      buildSurveyFiles([{number: 3}, {number: 4}]),
    );
    await importDirectory(directory);
    const expectedRows = await database.readAllRows();

    await importDirectory(directory);

    expect(await database.readAllRows()).toEqual(expectedRows);
  });

  test('a newer edition removes a point from the tile that it has left', async () => {
    await importFiles(FILES);

    await importFiles(
      buildSurveyFiles([{number: 3, position: {...YAESU, lat: 35.69}}]),
    );

    expect(await database.requestTile(TILE_KEY)).toBeNull();
  });

  test('a newer edition removes an abolished point', async () => {
    await importFiles(FILES);

    await importFiles(
      buildSurveyFiles([{number: 3, abolishedOn: '2020-04-01'}]),
    );

    expect(await database.requestTile(TILE_KEY)).toBeNull();
  });

  test("a prefecture's files remove a point that they no longer list", async () => {
    await importFiles(buildSurveyFiles([{number: 3}, {number: 4}]));

    await importFiles(await zipFiles(FILES));

    expect(await listShortAddresses()).toEqual(['八重洲一丁目5-3']);
  });

  test('an excerpt keeps the points of its town that it does not list', async () => {
    await importFiles(buildSurveyFiles([{number: 3}, {number: 4}]));

    await importFiles(FILES);

    expect(await listShortAddresses()).toEqual([
      '八重洲一丁目5-3',
      '八重洲一丁目5-4',
    ]);
  });

  test.each([ADDRESSES, POSITIONS])(
    '%s truncated at the end of a row removes no point',
    async fileName => {
      const completeFiles = buildSurveyFiles([{number: 3}, {number: 4}]);
      await importFiles(completeFiles);

      await importFiles({...completeFiles, [fileName]: FILES[fileName]});

      expect(await listShortAddresses()).toEqual([
        '八重洲一丁目5-3',
        '八重洲一丁目5-4',
      ]);
    },
  );

  test("keeps another town's points in the same tile", async () => {
    await importFiles(FILES);

    await importFiles(buildSurveyFiles([{number: 3, chome: 2}]));

    expect(await listShortAddresses()).toEqual([
      '八重洲一丁目5-3',
      '八重洲二丁目5-3',
    ]);
  });

  test("keeps the tile's OpenStreetMap data", async () => {
    await database.storeTiles([
      buildTile({tileKey: TILE_KEY, points: [buildAddressPoint(YAESU)]}),
    ]);

    await importFiles(FILES);

    expect(await database.requestTile(TILE_KEY)).toMatchObject({
      sources: ['osm', 'survey'],
      points: [{source: 'osm'}, {source: 'survey'}],
    });
  });

  test('an import whose connection is killed before the commit changes nothing', async () => {
    await importFiles(FILES);

    const killedImport = database.runImporter(async context => {
      await importSurvey(
        context,
        writeDirectory(buildSurveyFiles([{number: 9}])),
      );
      await context.client.query(
        'SELECT pg_terminate_backend(pg_backend_pid())',
      );
    });

    await expect(killedImport).rejects.toThrow();
    expect(await listShortAddresses()).toEqual(['八重洲一丁目5-3']);
  });

  test.each([
    ['row 2: expected 8 fields, received 7', text => text.slice(0, -12)],
    [
      'row 2: rep_lat must be a number in [20, 46], received "3.6818"',
      text => text.replace('35.', '3.'),
    ],
    [
      'row 1: expected a header with rep_lat',
      text => text.replace('rep_lat', 'latitude'),
    ],
    [
      'The encoded data was not valid for encoding utf-8',
      text => Buffer.from(`\ufeff${text}`, 'utf16le'),
    ],
    ['the file has no data rows', () => ''],
  ])('names the file and the cause: %s', async (expectedCause, rewriteText) => {
    await expect(
      importFiles({...FILES, [POSITIONS]: rewriteText(FILES[POSITIONS])}),
    ).rejects.toThrow(`${POSITIONS}: ${expectedCause}`);
  });

  test('names a missing table', async () => {
    await expect(
      importFiles({'mt_town.csv': FILES['mt_town.csv']}),
    ).rejects.toThrow('no file such as mt_rsdtdsp_rsdt.csv');
  });
});
