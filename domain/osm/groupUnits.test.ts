import {
  buildAddressTags,
  buildBuilding,
  buildNode,
  listTitles,
  readElements,
} from '../../test/osmBuilders';

const buildNodeRow = (houseNumbers, spacingM) =>
  houseNumbers.map((houseNumber, index) =>
    buildNode(
      index + 1,
      [1 + index * spacingM, 1],
      buildAddressTags(houseNumber),
    ),
  );

test('gives 60 units within 1 m one label that lists them in order', () => {
  const units = Array.from({length: 60}, (_, index) => `20-${index + 1}`);
  const {points} = readElements(...buildNodeRow([...units].sort(), 1 / 60));

  expect(points).toMatchObject([
    {houseNumber: '20', shortAddress: '20 Oak Street', units},
  ]);
});

test.each([
  [['82A', '82A-BS'], '82A'],
  [['12A', '12B'], '12'],
  [['17', '19'], '17;19'],
  [['8', '10', '12'], '8–12'],
])('labels the stack %j as %s', (units, houseNumber) => {
  expect(readElements(...buildNodeRow(units, 0)).points).toMatchObject([
    {houseNumber, units},
  ]);
});

test('keeps numbers 3 m apart in one building distinct', () => {
  const {points} = readElements(
    buildBuilding(1, [0, 0]),
    ...buildNodeRow(['8', '8A', '10'], 3),
  );

  expect(listTitles(points)).toEqual([
    '10 Oak Street',
    '8 Oak Street',
    '8A Oak Street',
  ]);
});

test('does not chain a row of near numbers into one label', () => {
  const {points} = readElements(...buildNodeRow(['1', '2', '3', '4'], 0.9));

  expect(listTitles(points)).toEqual(['1–3 Oak Street', '4 Oak Street']);
});

test('merges units into the building that has their number', () => {
  const {points, skipped} = readElements(
    buildBuilding(9, [0, 0], buildAddressTags('20')),
    ...buildNodeRow(['20-1', '20-2'], 0),
  );

  expect(points).toMatchObject([{id: 'way/9', units: ['20-1', '20-2']}]);
  expect(skipped.map(({mergedIntoId}) => mergedIntoId)).toEqual([
    'way/9',
    'way/9',
  ]);
});
