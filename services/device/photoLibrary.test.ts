import {nativeModules, setPlatform} from '../../test/native/nativeModules';
import {photoLibrary} from './photoLibrary';

const {saveToCameraRoll} = nativeModules.RNCCameraRoll;
const {request} = nativeModules.RNPermissions;
const PHOTO_URI = 'file:///cache/capture.jpg';

const rejectSave = fields =>
  saveToCameraRoll.mockRejectedValue(Object.assign(new Error(), fields));

beforeEach(() => {
  saveToCameraRoll.mockResolvedValue({node: {}});
});

test('saves the file as a photo outside any album', async () => {
  expect(await photoLibrary.savePhoto(PHOTO_URI)).toBe('saved');
  expect(saveToCameraRoll).toHaveBeenCalledWith(PHOTO_URI, {
    type: 'photo',
    album: '',
  });
});

test.each(['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'])(
  'reports %s as permissionDenied',
  async code => {
    rejectSave({code, domain: 'RCTErrorDomain'});

    expect(await photoLibrary.savePhoto(PHOTO_URI)).toBe('permissionDenied');
  },
);

test.each([
  ['RCTErrorDomain', 'Unknown error from a native module'],
  ['PHPhotosErrorDomain', '(PHPhotosErrorDomain error 3311.)'],
])('counts a failed read-back in %s as saved', async (domain, message) => {
  rejectSave({code: 'E_UNABLE_TO_SAVE', domain, message});

  expect(await photoLibrary.savePhoto(PHOTO_URI)).toBe('saved');
});

test('rejects when the save itself fails', async () => {
  rejectSave({
    code: 'E_UNABLE_TO_SAVE',
    domain: 'PHPhotosErrorDomain',
    message: '(PHPhotosErrorDomain error 3305.)',
  });

  await expect(photoLibrary.savePhoto(PHOTO_URI)).rejects.toThrow('3305');
});

test('saves nothing on Android 9 when the storage permission is denied', async () => {
  setPlatform('android', 28);
  request.mockResolvedValue('denied');

  expect(await photoLibrary.savePhoto(PHOTO_URI)).toBe('permissionDenied');
  expect(saveToCameraRoll).not.toHaveBeenCalled();
});

test('requests no permission on Android 10', async () => {
  setPlatform('android', 29);

  await photoLibrary.savePhoto(PHOTO_URI);

  expect(request).not.toHaveBeenCalled();
});
