import type {Image} from 'react-native-nitro-image';

const JPEG_QUALITY = 90;

/** Encodes the bare pixels, so the file has no location metadata. Returns its URI. */
export const saveStill = async (image: Image): Promise<string> => {
  try {
    const path = await image.saveToTemporaryFileAsync('jpg', JPEG_QUALITY);
    return `file://${path}`;
  } finally {
    image.dispose();
  }
};
