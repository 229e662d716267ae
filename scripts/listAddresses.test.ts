import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {buildAddressTags, buildBuilding, buildNode} from '../test/osmBuilders';

const directory = mkdtempSync(join(tmpdir(), 'list-addresses-'));
afterAll(() => rmSync(directory, {recursive: true}));

const runListAddresses = fileContent => {
  const path = join(directory, 'area.json');
  writeFileSync(path, fileContent);
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', join(__dirname, 'listAddresses.ts'), path],
    {encoding: 'utf8'},
  );
};

test('prints points to stdout and merged elements to stderr', () => {
  const elements = [
    buildBuilding(1, [0, 0], buildAddressTags('8')),
    buildNode(2, [5, 5], buildAddressTags('8')),
  ];

  const {stdout, stderr} = runListAddresses(JSON.stringify({elements}));

  expect(JSON.parse(stdout)).toMatchObject({
    id: 'way/1',
    fullAddress: '8 Oak Street',
  });
  expect(JSON.parse(stderr)).toEqual({
    id: 'node/2',
    reason: 'duplicate',
    mergedIntoId: 'way/1',
  });
});

test.each([
  ['<?xml version="1.0"?>', 'area.json is not an Overpass JSON reply'],
  [
    '{"elements": [], "remark": "runtime error: Query timed out"}',
    'area.json is an incomplete Overpass reply',
  ],
])('fails with the cause for %s', (fileContent, expectedMessage) => {
  expect(runListAddresses(fileContent)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(expectedMessage),
  });
});
