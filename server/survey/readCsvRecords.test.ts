import {join} from 'node:path';
import fc from 'fast-check';
import {buildZip, writeDirectory} from '../../test/server/inputFiles';
import {readCsvRecords} from './readCsvRecords';

const FILE_CHUNK_BYTES = 64 * 1024;

const readRecords = async (fileName, content) => {
  const path = join(writeDirectory({[fileName]: content}), fileName);
  const records = [];
  for await (const batch of readCsvRecords(path)) {
    records.push(...batch);
  }
  return records;
};

test('reads a record wherever a chunk of the file ends in it', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({min: 0, max: 24}),
      fc.constantFrom('\n', '\r\n', '\r'),
      async (offset, lineBreak) => {
        const padding = 'x'.repeat(FILE_CHUNK_BYTES - offset);
        const lines = [`a,${padding}`, '"八,重""洲","1"', 'b,2'];

        const records = await readRecords('table.csv', lines.join(lineBreak));

        expect(records.slice(1)).toEqual([
          ['八,重"洲', '1'],
          ['b', '2'],
        ]);
      },
    ),
  ));

test.each([
  [1, 'row 2: Quoted field unterminated'],
  [50_000, 'row 2: over 100000 characters'],
])(
  'refuses an unclosed quote before %i more rows',
  async (rowCount, expectedCause) => {
    await expect(
      readRecords('table.csv', `a,b\n1,"2\n${'3,4\n'.repeat(rowCount)}`),
    ).rejects.toThrow(`table.csv: ${expectedCause}`);
  },
);

test('ignores the metadata entry in an archive from macOS', async () => {
  const archive = await buildZip({
    '__MACOSX/._table.csv': 'metadata',
    'table.csv': 'a,b',
  });

  expect(await readRecords('table.zip', archive)).toEqual([['a', 'b']]);
});

test('refuses an archive with a corrupt byte', async () => {
  const archive = await buildZip({'table.csv': 'lat,35.68'}, 0);
  archive.write('4', archive.indexOf('5.68'));

  await expect(readRecords('table.zip', archive)).rejects.toThrow(
    'table.zip: cannot read the archive: table.csv fails its CRC-32 check',
  );
});

test('refuses a truncated archive', async () => {
  const archive = await buildZip({'table.csv': 'a,b'});

  await expect(
    readRecords('table.zip', archive.subarray(0, -30)),
  ).rejects.toThrow(/table\.zip: .*truncated/);
});
