import fc from 'fast-check';
import {PermissionsAndroid} from 'react-native';
import {nativeModules, setPlatform} from '../../test/native/nativeModules';
import {sharing} from './sharing';

const {open} = nativeModules.RNShare;
const PHOTO_URI = 'data:image/jpeg;base64,/9j/4AAQ';

const getSharedOptions = () => open.mock.lastCall[0];

const shareCsv = async (content: string) => {
  await sharing.shareFile({
    fileName: 'saved.csv',
    mimeType: 'text/csv',
    content,
  });
  const [, base64] = getSharedOptions().urls[0].split('data:text/csv;base64,');
  return Buffer.from(base64, 'base64');
};

beforeEach(() => {
  open.mockResolvedValue({success: true, message: 'OK'});
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
});

test('shares text as the message', async () => {
  await sharing.shareText('17 Linden Street');

  expect(getSharedOptions().message).toBe('17 Linden Street');
});

test('names a photo with its extension on iOS', async () => {
  await sharing.sharePhoto(PHOTO_URI);

  expect(getSharedOptions()).toMatchObject({
    urls: [PHOTO_URI],
    filenames: ['Doorplate.jpg'],
  });
});

test('shares a photo from the internal cache on Android', async () => {
  setPlatform('android');

  await sharing.sharePhoto(PHOTO_URI);

  expect(getSharedOptions()).toMatchObject({
    url: PHOTO_URI,
    filename: 'Doorplate',
    useInternalStorage: true,
  });
});

test.each(['ios', 'android'])(
  'keeps the name of a file on %s',
  async platform => {
    setPlatform(platform);

    await shareCsv('a,b');

    expect(getSharedOptions().filenames).toEqual(['saved.csv']);
  },
);

test('keeps a byte order mark', async () => {
  expect([...(await shareCsv('\uFEFFa'))]).toEqual([0xef, 0xbb, 0xbf, 0x61]);
});

test('encodes any text as UTF-8', () =>
  fc.assert(
    fc.asyncProperty(fc.string({unit: 'binary'}), async content => {
      expect((await shareCsv(content)).toString('utf8')).toBe(content);
    }),
  ));

test('resolves when the user dismisses the share sheet', async () => {
  open.mockResolvedValue({success: false, message: 'CANCELED'});

  await expect(sharing.shareText('17')).resolves.toBeUndefined();
});

test('rejects when the share sheet fails', async () => {
  open.mockRejectedValue(new Error('not_available'));

  await expect(sharing.shareText('17')).rejects.toThrow('not_available');
});
