import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {readTrials} from './readTrials';

const reading = {lat: 51, lng: -2, accuracyM: 4, headingDeg: 90, pitchDeg: -7};
const directory = mkdtempSync(path.join(tmpdir(), 'trials-'));

afterAll(() => rmSync(directory, {recursive: true}));

const readText = text => {
  const filePath = path.join(directory, 'trials.jsonl');
  writeFileSync(filePath, text);
  return readTrials(filePath);
};

test('keeps only id and reading', () => {
  expect(
    readText(JSON.stringify({id: 'a', reading, expected: {osmIds: ['way/1']}})),
  ).toEqual([{id: 'a', reading}]);
});

test('accepts a byte order mark, CRLF and empty lines', () => {
  const line = JSON.stringify({id: 'a', reading});

  expect(readText(`\ufeff${line}\r\n\r\n${line}\r\n`)).toHaveLength(2);
});

test('names the line and the field of an invalid reading', () => {
  const line = JSON.stringify({id: 'a', reading: {...reading, lat: 91}});

  expect(() => readText(`\n${line}`)).toThrow('trials.jsonl:2: reading.lat');
});
