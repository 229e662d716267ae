import {parseBoundingBox, parsePoly} from './boundary';

test('reads the rings and the holes of a .poly file', () => {
  const lines = [
    'centre',
    '1',
    '  1.8E+00\t4.78E+01',
    'END',
    '!2',
    '  1.9 47.9',
    'END',
    'END',
    '',
  ];

  expect(parsePoly(lines.join('\r\n'))).toEqual([
    {isHole: false, vertices: [{lat: 47.8, lng: 1.8}]},
    {isHole: true, vertices: [{lat: 47.9, lng: 1.9}]},
  ]);
});

test('refuses a truncated .poly file', () => {
  expect(() => parsePoly('centre\n1\n1.8 47.8\nEND')).toThrow('ends with END');
});

test('names the line of an invalid vertex', () => {
  expect(() => parsePoly('tokyo\n1\n35.7 139.7\nEND\nEND')).toThrow('line 3');
});

test.each(['1,2,3', '1,2,3,4,5', '3,2,1,4', '1,,3,4', '1,2,3,91'])(
  'refuses the bounding box %s',
  text => {
    expect(() => parseBoundingBox(text)).toThrow(`received "${text}"`);
  },
);
