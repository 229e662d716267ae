import {offsetFromOrigin} from '../../test/builders';
import {
  buildAddressTags,
  buildBuilding,
  buildNode,
  listTitles,
  readElements,
} from '../../test/osmBuilders';

test('merges a building with its shops, but not with 8 on another street', () => {
  const {points, skipped} = readElements(
    buildBuilding(1, [0, 0], buildAddressTags('8', 'Oak St')),
    buildNode(2, [2, 2], {shop: 'bakery', ...buildAddressTags('8', 'Oak St')}),
    buildNode(3, [8, 2], {shop: 'books', ...buildAddressTags('8', 'Oak St')}),
    buildBuilding(4, [10, 0], buildAddressTags('8', 'Elm St')),
  );

  expect(listTitles(points)).toEqual(['8 Elm St', '8 Oak St']);
  expect(skipped).toEqual([
    {id: 'node/2', reason: 'duplicate', mergedIntoId: 'way/1'},
    {id: 'node/3', reason: 'duplicate', mergedIntoId: 'way/1'},
  ]);
});

test('leaves two buildings with one address both numbered', () => {
  const {points} = readElements(
    buildBuilding(1, [0, 0], buildAddressTags('8')),
    buildBuilding(2, [10, 0], buildAddressTags('8')),
  );

  expect(points).toMatchObject([{id: 'way/1'}, {id: 'way/2'}]);
});

test("keeps the building's id and the entrance's position", () => {
  const {points} = readElements(
    buildBuilding(1, [0, 0], buildAddressTags('8')),
    buildNode(2, [10, 0], {entrance: 'yes', ...buildAddressTags('8')}),
  );

  expect(points).toMatchObject([
    {id: 'way/1', isEntrance: true, ...offsetFromOrigin(10, 0)},
  ]);
});

test('records where the merged elements are', () => {
  const {points} = readElements(
    buildBuilding(1, [0, 0]),
    buildNode(2, [2, 2], buildAddressTags('8')),
    buildNode(3, [8, 8], buildAddressTags('8')),
  );

  expect(points[0].repeatPositions).toEqual([offsetFromOrigin(8, 8)]);
});

test('ignores case and spacing, and keeps the most complete address', () => {
  const {points} = readElements(
    buildBuilding(1, [0, 0], {'addr:housenumber': '8 a'}),
    buildNode(2, [2, 2], {...buildAddressTags('8A'), 'addr:city': 'Bristol'}),
  );

  expect(points).toMatchObject([{fullAddress: '8A Oak Street, Bristol'}]);
});

test('gives a named building and the number inside it one label', () => {
  const {points} = readElements(
    buildBuilding(1, [0, 0], {'addr:housename': 'Rose Cottage'}),
    buildNode(2, [2, 2], buildAddressTags('8')),
  );

  expect(points).toMatchObject([
    {houseNumber: '8', fullAddress: 'Rose Cottage, 8 Oak Street'},
  ]);
});

test.each([
  [20, 1],
  [60, 2],
])(
  'a repeat %i m outside the building leaves %i points',
  (distanceM, expectedCount) => {
    const {points} = readElements(
      buildBuilding(1, [0, 0], buildAddressTags('8')),
      buildNode(2, [5, -distanceM], buildAddressTags('8')),
    );

    expect(points).toHaveLength(expectedCount);
  },
);

test('lists the addr:unit values of one number', () => {
  const {points} = readElements(
    buildNode(1, [0, 0], {...buildAddressTags('8'), 'addr:unit': 'B'}),
    buildNode(2, [5, 0], {...buildAddressTags('8'), 'addr:unit': 'A'}),
  );

  expect(points).toMatchObject([{houseNumber: '8', units: ['8 #A', '8 #B']}]);
});
