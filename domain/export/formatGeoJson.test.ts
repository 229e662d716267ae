import {buildBookmark, buildMemo} from '../../test/recordBuilders';
import {formatGeoJson} from './formatGeoJson';

test('writes a point feature with the longitude first', () => {
  const memo = buildMemo({lat: 40.4168, lng: -3.7038, text: 'Gate code 12'});

  expect(JSON.parse(formatGeoJson([memo]))).toMatchObject({
    type: 'FeatureCollection',
    features: [
      {
        type: 'Feature',
        geometry: {type: 'Point', coordinates: [-3.7038, 40.4168]},
        properties: {type: 'memo', text: 'Gate code 12'},
      },
    ],
  });
});

test('writes text without the prefixes of the CSV format', () => {
  const {features} = JSON.parse(
    formatGeoJson([buildBookmark({houseNumber: '5-3', note: '=1+1'})]),
  );

  expect(features[0].properties).toMatchObject({
    house_number: '5-3',
    text: '=1+1',
  });
});
