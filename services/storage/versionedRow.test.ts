import fc from 'fast-check';
import * as v from 'valibot';
import {decodeRow, encodeRow} from './versionedRow';

const FORMAT = {version: 1, schema: v.object({text: v.string()})};

test('declares the version in the row', () => {
  expect(encodeRow(FORMAT, {text: 'a'})).toBe(
    '{"version":1,"data":{"text":"a"}}',
  );
});

test('decodes what it encoded', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), text => {
      expect(decodeRow(FORMAT, encodeRow(FORMAT, {text}))).toEqual({
        status: 'ok',
        value: {text},
      });
    }),
  );
});

test.each([
  '',
  'null',
  '{"version":1,"data":{"te',
  '{"text":"a"}',
  '{"version":1,"data":{"text":7}}',
])('reports the row %j as corrupt', row => {
  expect(decodeRow(FORMAT, row)).toEqual({status: 'corrupt'});
});

test('does not decode a newer version, even when its data fits the schema', () => {
  expect(decodeRow(FORMAT, '{"version":2,"data":{"text":"a"}}')).toEqual({
    status: 'unknownVersion',
  });
});
