import {readAppConfig, readMapKeys} from './config';

test('uses the public Overpass server and nothing else without a .env file', () => {
  expect(readAppConfig({}, '1.2.3')).toEqual({
    appVersion: '1.2.3',
    overpassUrl: 'https://overpass-api.de/api/interpreter',
  });
});

test.each(['', '  '])('treats the value %j as not configured', value => {
  expect(readMapKeys({MAPBOX_ACCESS_TOKEN: value})).toEqual({});
});

test('removes the trailing slash and whitespace of TILE_SERVER_URL', () => {
  const environment = {TILE_SERVER_URL: 'https://tiles.example/ '};

  expect(readAppConfig(environment, '1.2.3').tileServerUrl).toBe(
    'https://tiles.example',
  );
});

test('prefers OVERPASS_URL to the default', () => {
  const environment = {OVERPASS_URL: 'https://overpass.example/api'};

  expect(readAppConfig(environment, '1.2.3').overpassUrl).toBe(
    'https://overpass.example/api',
  );
});
