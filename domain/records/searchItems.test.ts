import {buildBookmark, buildMemo} from '../../test/recordBuilders';
import {searchItems} from './searchItems';

test.each([
  ['流通センター二丁目3-4', '３ー４'],
  ['流通センター二丁目3-4', 'センター'],
  ['流通センター二丁目3-4', 'ｾﾝﾀｰ'],
  ['流通センター二丁目3-4', '2丁目3番4号'],
  ['Calle Juan Rejón 44', 'rejon 44'],
  ['Calle Juan Rejón 44', '  44, REJÓN '],
  ['Calle Juan Rejón 44', 'rej'],
  ['9 Chapel Road, Bath BA1 2LR', 'ba12lr'],
  ['〒103-0028 中央区八重洲一丁目5-3', '1030028'],
])('finds %s by %j', (fullAddress, query) => {
  const bookmark = buildBookmark({fullAddress});

  expect(searchItems([buildBookmark(), bookmark], query)).toEqual([bookmark]);
});

test.each([
  ['note', buildBookmark({note: 'Yaesu side gate'})],
  [
    'romanised address',
    buildBookmark({romanizedAddress: '5-3, Yaesu 1-Chome'}),
  ],
  ['memo text', buildMemo({text: 'Yaesu exit'})],
  ['address near the memo', buildMemo({nearAddress: '2 Yaesu Street'})],
])('searches the %s', (_field, item) => {
  expect(searchItems([buildBookmark(), item], 'yaesu')).toEqual([item]);
});

test('requires every token', () => {
  expect(
    searchItems([buildBookmark({houseNumber: '17'})], 'linden 19'),
  ).toEqual([]);
});

test.each(['17', 'lind 17'])('lists number 17 before 117 for %j', query => {
  const items = ['117', '17'].map(houseNumber => buildBookmark({houseNumber}));

  expect(searchItems(items, query).map(item => item.houseNumber)).toEqual([
    '17',
    '117',
  ]);
});

test.each(['', '  ', '(.*'])('keeps every item for the query %j', query => {
  const items = [buildBookmark(), buildMemo()];

  expect(searchItems(items, query)).toEqual(items);
});
