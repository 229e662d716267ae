import {setPlatform} from '../../test/native/nativeModules';
import {createHttpClient} from './httpClient';

test.each([
  ['ios', 'Doorplate/1.2.3 (iOS)'],
  ['android', 'Doorplate/1.2.3 (Android)'],
])('identifies the app on %s as %s', async (platform, expectedUserAgent) => {
  setPlatform(platform);
  const adapter = jest.fn().mockResolvedValue({status: 200});

  await createHttpClient('1.2.3').get('http://127.0.0.1/', {adapter});

  expect(adapter.mock.calls[0][0].headers['User-Agent']).toBe(
    expectedUserAgent,
  );
});
