import {buildBookmark} from '../../test/recordBuilders';
import {
  createAppleMapsUrl,
  createGeoUri,
  createShareText,
  createStreetImageryUrl,
  createWebMapUrl,
} from './mapLinks';

const MADRID = {lat: 40.4168, lng: -3.7038};

test('links to the panorama at the position', () => {
  expect(createStreetImageryUrl(MADRID)).toBe(
    'https://www.google.com/maps/@?api=1&map_action=pano&viewpoint=40.4168,-3.7038',
  );
});

test('writes a longitude next to the prime meridian without an exponent', () => {
  expect(createWebMapUrl({lat: 51.4779, lng: -1e-7})).toMatch(
    /query=51.4779,0$/,
  );
});

test.each(['A & B #2 &ll=0,0', '100% + 1?', '銀座四丁目2-11'])(
  'keeps the label %s as text in an Apple Maps link',
  label => {
    const {searchParams} = new URL(createAppleMapsUrl(MADRID, label));

    expect([...searchParams]).toEqual([
      ['ll', '40.4168,-3.7038'],
      ['q', label],
    ]);
  },
);

test('escapes parentheses in the label of a geo URI', () => {
  expect(createGeoUri(MADRID, '5 (rear)')).toBe(
    'geo:40.4168,-3.7038?q=40.4168,-3.7038(5%20%28rear%29)',
  );
});

test('shares the address and a map link, without the note', () => {
  expect(createShareText(buildBookmark({note: 'Gate code 4821'}))).toBe(
    '17 Linden Street, Easton, Bristol BS5 6AB\nhttps://www.google.com/maps/search/?api=1&query=51.4626,-2.5626',
  );
});
