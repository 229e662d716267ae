import {buildAddressPoint, offsetFromOrigin} from '../../test/builders';
import {buildBookmark} from '../../test/recordBuilders';
import {findBookmarkForAddress} from './findBookmarkForAddress';

test('matches by addressPointId after the address was edited on the map', () => {
  const bookmark = buildBookmark({addressPointId: 'way/1'});
  const address = buildAddressPoint({street: 'Lime Street'});

  expect(findBookmarkForAddress([bookmark], address, 'way/1')).toBe(bookmark);
});

test('distinguishes two buildings with the same address', () => {
  const bookmark = buildBookmark({addressPointId: 'way/1'});

  expect(
    findBookmarkForAddress([bookmark], buildAddressPoint(), 'way/2'),
  ).toBeUndefined();
});

test.each([
  [14.9, true],
  [15.1, false],
])(
  'without an id, the same address %d m away is a duplicate: %s',
  (eastM, isDuplicate) => {
    const bookmark = buildBookmark({addressPointId: undefined});
    const address = buildAddressPoint(offsetFromOrigin(eastM, 0));

    expect(findBookmarkForAddress([bookmark], address) === bookmark).toBe(
      isDuplicate,
    );
  },
);

test('without an id, another address at the same position is no duplicate', () => {
  const bookmark = buildBookmark({
    houseNumber: '17',
    addressPointId: undefined,
  });

  expect(
    findBookmarkForAddress([bookmark], buildAddressPoint({houseNumber: '19'})),
  ).toBeUndefined();
});
