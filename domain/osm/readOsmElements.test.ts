import fc from 'fast-check';
import * as v from 'valibot';
import {tileSchema} from '../../models/tile';
import {offsetFromOrigin} from '../../test/builders';
import {
  buildAddressTags,
  buildBuilding,
  buildMultipolygon,
  buildNode,
  buildSquare,
  buildWay,
  listTitles,
  readElements,
} from '../../test/osmBuilders';
import {isInsideRings} from './rings';
import {splitIntoTiles} from './splitIntoTiles';

describe('addresses', () => {
  test('gives a node, a way and a relation with one OSM id three ids', () => {
    const {points} = readElements(
      buildNode(7, [0, 0], buildAddressTags('1')),
      buildBuilding(7, [20, 0], buildAddressTags('3')),
      buildMultipolygon(
        7,
        [['outer', buildSquare([40, 0])]],
        buildAddressTags('5'),
      ),
    );

    expect(
      Object.fromEntries(points.map(({id, houseNumber}) => [id, houseNumber])),
    ).toEqual({'node/7': '1', 'way/7': '3', 'relation/7': '5'});
  });

  test('puts the numbers of entrances at their doors', () => {
    const {points} = readElements(
      buildBuilding(1, [0, 0]),
      buildNode(2, [0, 0], {entrance: 'yes', ...buildAddressTags('2')}),
      buildNode(4, [10, 0], {entrance: 'main', ...buildAddressTags('4')}),
    );

    expect(points).toMatchObject([
      {houseNumber: '4', isEntrance: true, ...offsetFromOrigin(10, 0)},
      {houseNumber: '2', isEntrance: true, ...offsetFromOrigin(0, 0)},
    ]);
  });

  test('takes a missing street from an associatedStreet relation', () => {
    const {points} = readElements(
      buildBuilding(1, [0, 0], {'addr:housenumber': '3'}),
      buildNode(1, [50, 0], {'addr:housenumber': '9'}),
      {
        type: 'relation',
        id: 1,
        members: [{type: 'way', ref: 1, role: 'house'}],
        tags: {type: 'associatedStreet', name: 'Rue Verte'},
      },
    );

    expect(listTitles(points)).toEqual(['3 Rue Verte', '9']);
  });

  test('formats by the country of the position when addr:country is missing', () => {
    const {points} = readElements({
      type: 'node',
      id: 1,
      lat: 52.52,
      lon: 13.4,
      tags: buildAddressTags('8', 'Lindenstraße'),
    });

    expect(points[0].fullAddress).toBe('Lindenstraße 8');
  });

  test('tells equal numbers in two Japanese blocks apart', () => {
    const tags = {
      'addr:city': '中央区',
      'addr:neighbourhood': '銀座四丁目',
      'addr:housenumber': '11',
    };
    const position = {lat: 35.672, lon: 139.764};
    const {points} = readElements(
      {
        type: 'node',
        id: 1,
        ...position,
        tags: {...tags, 'addr:block_number': '2'},
      },
      {
        type: 'node',
        id: 2,
        ...position,
        tags: {...tags, 'addr:block_number': '3'},
      },
    );

    expect(points).toMatchObject([
      {houseNumber: '2-11', fullAddress: '中央区銀座四丁目2-11'},
      {houseNumber: '3-11', fullAddress: '中央区銀座四丁目3-11'},
    ]);
  });

  test.each(['77;79', '2 bis', '12½', '7/1', '113-01'])(
    'keeps the number %s as written',
    houseNumber => {
      const {points} = readElements(
        buildNode(1, [0, 0], buildAddressTags(houseNumber)),
      );

      expect(points).toMatchObject([{houseNumber, rangeStep: undefined}]);
    },
  );

  test('keeps a house that has a name and no number', () => {
    const {points} = readElements(
      buildBuilding(1, [0, 0], {'addr:housename': 'Rose Cottage'}),
    );

    expect(points).toMatchObject([
      {houseNumber: '', houseName: 'Rose Cottage'},
    ]);
  });

  test('puts the address of a courtyard building under its roof', () => {
    const {points, outlines} = readElements(
      buildMultipolygon(
        1,
        [
          ['outer', buildSquare([0, 0], 30)],
          ['inner', buildSquare([10, 10])],
        ],
        buildAddressTags('1'),
      ),
    );

    expect(outlines[0].rings).toHaveLength(2);
    expect(isInsideRings(outlines[0].rings, points[0])).toBe(true);
  });
});

describe('outlines and streets', () => {
  test('joins the ways of a ring in any order and direction', () => {
    const [a, b, c, d] = buildSquare([0, 0]);
    const {outlines} = readElements(
      buildMultipolygon(1, [
        ['outer', [a, b]],
        ['outer', [c, d, a]],
        ['outer', [c, b]],
      ]),
    );

    expect(outlines[0].rings).toEqual(
      readElements(buildBuilding(1, [0, 0])).outlines[0].rings,
    );
  });

  test('lists the main entrance first and omits an emergency exit', () => {
    const side = buildNode(1, [0, 0], {entrance: 'yes'});
    const main = buildNode(2, [10, 0], {entrance: 'main'});
    const exit = buildNode(3, [10, 10], {entrance: 'emergency'});
    const {outlines} = readElements(buildBuilding(1, [0, 0]), side, main, exit);

    expect(outlines[0].entrances).toEqual([
      main.lon,
      main.lat,
      side.lon,
      side.lat,
    ]);
  });

  test.each([
    [{highway: 'residential'}, ['road']],
    [{highway: 'service'}, ['service']],
    [{highway: 'footway'}, ['path']],
    [{highway: 'footway', tunnel: 'yes'}, []],
    [{highway: 'proposed'}, []],
  ])('reads the way %j as streets %j', (tags, expectedKinds) => {
    const {streets} = readElements(buildWay(1, buildSquare([0, 0]), tags));

    expect(streets.map(({kind}) => kind)).toEqual(expectedKinds);
  });
});

describe('bad input', () => {
  const tags = buildAddressTags('2');

  test.each([
    [null, {id: 'elements[0]', reason: 'malformed'}],
    [
      {type: 'node', id: 2, lat: 91, lon: 0, tags},
      {id: 'node/2', reason: 'malformed'},
    ],
    [
      {type: 'way', id: 2, geometry: [{lat: '1'}], tags},
      {id: 'way/2', reason: 'malformed'},
    ],
    [
      buildNode(2, [0, 0], buildAddressTags(2)),
      {id: 'node/2', reason: 'malformed'},
    ],
    [
      {type: 'way', id: 2, tags},
      {id: 'way/2', reason: 'noPosition'},
    ],
    [
      buildNode(2, [0, 0], buildAddressTags(' ? ')),
      {id: 'node/2', reason: 'emptyNumber'},
    ],
  ])('skips %j with its reason and keeps the rest', (element, expected) => {
    const {points, skipped} = readElements(
      element,
      buildNode(1, [0, 0], buildAddressTags('1')),
    );

    expect(skipped).toEqual([expected]);
    expect(listTitles(points)).toEqual(['1 Oak Street']);
  });

  test('keeps the address of a building with a null vertex, without its outline', () => {
    const building = buildBuilding(1, [0, 0], tags);
    building.geometry[2] = null;

    expect(readElements(building)).toMatchObject({
      points: [{id: 'way/1'}],
      outlines: [],
    });
  });
});

describe('properties', () => {
  const coordinate = fc.integer({min: 0, max: 30}).map(value => value / 2);
  const numberedElements = fc
    .array(
      fc.tuple(
        fc.constantFrom(buildNode, buildNode, buildBuilding),
        fc.tuple(coordinate, coordinate),
        fc.oneof(
          fc.constantFrom('8', '8a', '10', '8;10'),
          fc.string({unit: 'grapheme'}),
        ),
        fc.constantFrom('Oak Street', 'Elm Street', ''),
      ),
      {maxLength: 30, size: 'max'},
    )
    .map(rows =>
      rows.map(([buildElement, position, number, street], index) =>
        buildElement(index + 1, position, buildAddressTags(number, street)),
      ),
    );
  const listIds = items => items.map(({id}) => id).sort();

  test('keeps, merges or rejects each numbered element exactly once', () => {
    fc.assert(
      fc.property(numberedElements, elements => {
        const {points, skipped} = readElements(...elements);

        expect(listIds([...points, ...skipped])).toEqual(
          elements.map(({type, id}) => `${type}/${id}`).sort(),
        );
      }),
    );
  });

  test('gives the same ids for any order of the elements', () => {
    fc.assert(
      fc.property(numberedElements, elements => {
        const reversed = [...elements].reverse();

        expect(listIds(readElements(...reversed).points)).toEqual(
          listIds(readElements(...elements).points),
        );
      }),
    );
  });

  test('gives valid tiles when any field of an element is corrupt', () => {
    const element = fc.constantFrom(
      buildNode(1, [0, 0], buildAddressTags('1')),
      buildBuilding(1, [0, 0], buildAddressTags('1')),
      buildMultipolygon(
        1,
        [['outer', buildSquare([0, 0])]],
        buildAddressTags('1'),
      ),
    );
    const field = fc.constantFrom(
      'type',
      'id',
      'lat',
      'tags',
      'nodes',
      'geometry',
      'members',
    );
    fc.assert(
      fc.property(element, field, fc.jsonValue(), (valid, key, value) => {
        const tiles = splitIntoTiles(readElements({...valid, [key]: value}));

        expect(v.is(v.array(tileSchema), tiles)).toBe(true);
      }),
    );
  });
});
