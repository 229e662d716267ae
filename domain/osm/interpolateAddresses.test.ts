import {offsetFromOrigin} from '../../test/builders';
import {
  buildAddressTags,
  buildBuilding,
  buildNode,
  buildWay,
  readElements,
} from '../../test/osmBuilders';
import {getDistanceM} from '../geo/geodesy';

/** 30 m east, then 20 m north. */
const buildLine = (from, to, method, endStreet = 'Oak Street') => [
  buildNode(1, [0, 0], buildAddressTags(from)),
  buildNode(3, [30, 20], buildAddressTags(to, endStreet)),
  buildWay(
    9,
    [
      [0, 0],
      [30, 0],
      [30, 20],
    ],
    {'addr:interpolation': method},
    [1, 2, 3],
  ),
];

const readApproximatePoints = elements =>
  readElements(...elements).points.filter(({isApproximate}) => isApproximate);

test.each([
  ['100', '110', 'even', ['102', '104', '106', '108']],
  ['7', '1', 'odd', ['5', '3']],
  ['1', '4', 'all', ['2', '3']],
  ['10', '22', '4', ['14', '18']],
  ['7a', '7d', 'alphabetic', ['7b', '7c']],
])(
  'from %s to %s by %s adds %j as approximate',
  (from, to, method, expected) => {
    const points = readApproximatePoints(buildLine(from, to, method));

    expect(points.map(({houseNumber}) => houseNumber)).toEqual(expected);
  },
);

test('derives the id from the line and the number', () => {
  const [point] = readApproximatePoints(buildLine('100', '110', 'even'));

  expect(point).toMatchObject({
    id: 'way/9/102',
    shortAddress: '102 Oak Street',
  });
});

test('spaces the numbers evenly around a corner', () => {
  const points = readApproximatePoints(buildLine('100', '110', 'even'));

  expect(getDistanceM(points[0], offsetFromOrigin(10, 0))).toBeLessThan(0.05);
  expect(getDistanceM(points[3], offsetFromOrigin(30, 10))).toBeLessThan(0.05);
});

test('omits a number that is mapped on a building', () => {
  const points = readApproximatePoints([
    ...buildLine('100', '106', 'even'),
    buildBuilding(5, [10, 5], buildAddressTags('102')),
  ]);

  expect(points).toMatchObject([{houseNumber: '104'}]);
});

test('takes a missing street from the line', () => {
  const {points} = readElements(
    buildNode(1, [0, 0], {'addr:housenumber': '2'}),
    buildNode(2, [20, 0], {'addr:housenumber': '6'}),
    buildWay(
      9,
      [
        [0, 0],
        [20, 0],
      ],
      {'addr:interpolation': 'even', 'addr:street': 'Elm Street'},
      [1, 2],
    ),
  );

  expect(points.map(({street}) => street)).toEqual(Array(3).fill('Elm Street'));
});

test.each([
  ['1', '9', 'even', 'Oak Street'],
  ['2', '9', 'even', 'Oak Street'],
  ['2', '20000', 'even', 'Oak Street'],
  ['2', '8a', 'even', 'Oak Street'],
  ['2', '8', 'yes', 'Oak Street'],
  ['2', '8', 'even', 'Elm Street'],
])(
  'rejects a line from %s to %s by %s that ends on %s',
  (from, to, method, street) => {
    const {points, skipped} = readElements(
      ...buildLine(from, to, method, street),
    );

    expect(points).toHaveLength(2);
    expect(skipped).toEqual([{id: 'way/9', reason: 'invalidInterpolation'}]);
  },
);
