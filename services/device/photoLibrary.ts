import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {Platform} from 'react-native';
import {request} from 'react-native-permissions';
import * as v from 'valibot';
import type {PhotoLibrary} from '../interfaces/photoLibrary';

/** From this API level, Android saves through MediaStore without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

const iosPermissionErrorSchema = v.object({
  code: v.picklist([
    'E_PHOTO_LIBRARY_AUTH_DENIED',
    'E_PHOTO_LIBRARY_AUTH_RESTRICTED',
  ]),
});

/**
 * On iOS the library reads the asset back after it has saved it. With add-only
 * access that read finds nothing, or fails with PHPhotosError 3311.
 */
const iosReadBackErrorSchema = v.union([
  v.object({
    code: v.literal('E_UNABLE_TO_SAVE'),
    domain: v.literal('RCTErrorDomain'),
  }),
  v.object({
    domain: v.literal('PHPhotosErrorDomain'),
    message: v.pipe(v.string(), v.includes('3311')),
  }),
]);

export const photoLibrary: PhotoLibrary = {
  savePhoto: async uri => {
    if (
      Platform.OS === 'android' &&
      Platform.Version < SCOPED_STORAGE_API_LEVEL &&
      (await request('android.permission.WRITE_EXTERNAL_STORAGE')) !== 'granted'
    ) {
      return 'permissionDenied';
    }
    try {
      await CameraRoll.saveAsset(uri, {type: 'photo'});
    } catch (error) {
      if (v.is(iosPermissionErrorSchema, error)) {
        return 'permissionDenied';
      }
      if (!v.is(iosReadBackErrorSchema, error)) {
        throw error;
      }
    }
    return 'saved';
  },
};
