import {getLowConfidenceReasons} from './confidence';

test.each([
  [{accuracyM: 20, matchDistanceM: 10, source: 'osm'}, []],
  [{accuracyM: 20.1, matchDistanceM: 0, source: 'osm'}, ['gpsAccuracy']],
  [{accuracyM: 4, matchDistanceM: 10.1, source: 'survey'}, ['matchDistance']],
  [{accuracyM: 4, matchDistanceM: 0, source: 'reverse'}, ['reverseGeocoded']],
  [
    {accuracyM: 40, matchDistanceM: 0, source: 'reverse'},
    ['gpsAccuracy', 'reverseGeocoded'],
  ],
])('%j gives the reasons %j', (input, expected) => {
  expect(getLowConfidenceReasons(input)).toEqual(expected);
});
