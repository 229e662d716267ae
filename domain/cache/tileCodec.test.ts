import fc from 'fast-check';
import * as v from 'valibot';
import {addressPointSchema} from '../../models/addressPoint';
import {
  buildAddressPoint,
  buildTile,
  offsetFromOrigin,
} from '../../test/builders';
import {decodeTile, encodedTileSchema, encodeTile} from './tileCodec';

const text = fc.string({
  unit: fc.constantFrom('1', '7', ' ', 'é', '丁', '𠮷'),
  maxLength: 4,
});
const createDegrees = limitDeg =>
  fc
    .integer({min: -limitDeg * 1e7, max: limitDeg * 1e7})
    .map(units => units / 1e7);
const createPath = minLength =>
  fc
    .array(fc.tuple(createDegrees(180), createDegrees(90)), {minLength})
    .map(pairs => pairs.flat());

/** Follows the schema, so that each field added to AddressPoint is generated too. */
const createArbitrary = schema => {
  switch (schema.type) {
    case 'optional':
      return fc.option(createArbitrary(schema.wrapped), {nil: schema.default});
    case 'array':
      return fc.array(createArbitrary(schema.item));
    case 'object':
      return fc.record(
        Object.fromEntries(
          Object.entries(schema.entries).map(([key, entry]) => [
            key,
            createArbitrary(entry),
          ]),
        ),
      );
    case 'picklist':
      return fc.constantFrom(...schema.options);
    default:
      return {string: text, number: fc.nat(90), boolean: fc.boolean()}[
        schema.type
      ];
  }
};

const anyPoint = createArbitrary(addressPointSchema);
const anyHouse = fc.record({
  id: fc.uuid(),
  houseNumber: text,
  lat: createDegrees(90),
  lng: createDegrees(180),
});
const anyStreetOfPoints = fc
  .tuple(anyPoint, fc.array(anyHouse, {maxLength: 4}))
  .map(([point, houses]) =>
    houses.map(house => ({
      ...point,
      ...house,
      fullAddress: house.houseNumber + point.fullAddress,
    })),
  );
const anyTile = fc
  .record({
    points: fc.array(anyStreetOfPoints).map(streets => streets.flat()),
    outlines: fc.array(
      fc.record({
        id: text,
        rings: fc.array(createPath(3), {minLength: 1, maxLength: 3}),
        entrances: fc.option(createPath(1), {nil: undefined}),
      }),
    ),
    streets: fc.array(
      fc.record({
        id: text,
        name: text,
        kind: fc.constant('road'),
        path: createPath(2),
      }),
    ),
  })
  .map(buildTile);

const sortPoints = tile => ({
  ...tile,
  points: [...tile.points].sort((a, b) => a.id.localeCompare(b.id)),
});

test('decodes any encoded tile to an equal tile', () => {
  fc.assert(
    fc.property(anyTile, tile => {
      const json = JSON.stringify(encodeTile(tile));

      const decoded = decodeTile(v.parse(encodedTileSchema, JSON.parse(json)));

      expect(sortPoints(decoded)).toEqual(sortPoints(tile));
    }),
  );
});

test('stores the address text of a street once', () => {
  const points = ['11', '13', '17'].map((houseNumber, index) =>
    buildAddressPoint({houseNumber, ...offsetFromOrigin(6 * index, 0)}),
  );

  const json = JSON.stringify(encodeTile(buildTile({points})));

  expect(json.match(/Bristol/g)).toHaveLength(1);
});

test('rejects a group that has fewer positions than ids', () => {
  const encoded = encodeTile(buildTile({points: [buildAddressPoint()]}));
  encoded.pointGroups[0].positions = [];

  expect(v.is(encodedTileSchema, encoded)).toBe(false);
});
