import fc from 'fast-check';
import {parseOplLine} from './parseOplLine';

const escapeText = text =>
  text.replace(
    /[^a-z]/gu,
    character => `%${character.codePointAt(0).toString(16)}%`,
  );

test('gives a null vertex for a way node that the extract lacks', () => {
  expect(parseOplLine('w7 T Nn1x-2.5y51.4,n2xy')).toMatchObject({
    nodes: [1, 2],
    geometry: [{lat: 51.4, lon: -2.5}, null],
  });
});

test('restores any escaped tag value', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), name => {
      expect(parseOplLine(`n1 Tname=${escapeText(name)} x1 y2`).tags).toEqual({
        name,
      });
    }),
  );
});
