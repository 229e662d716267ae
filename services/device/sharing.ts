import {fromByteArray} from 'base64-js';
import {Platform} from 'react-native';
import Share, {type ShareOptions} from 'react-native-share';
import type {Sharing} from '../interfaces/sharing';

// Hermes implements TextEncoder, but React Native's types omit it.
declare const TextEncoder: new () => {encode(text: string): Uint8Array};

const openShareSheet = async (options: ShareOptions) => {
  await Share.open({
    ...options,
    failOnCancel: false,
    // The library's Android FileProvider does not serve the external cache.
    useInternalStorage: true,
  });
};

export const sharing: Sharing = {
  shareText: text => openShareSheet({message: text}),

  sharePhoto: dataUri =>
    openShareSheet({
      url: dataUri,
      type: 'image/jpeg',
      // Only Android appends the extension of the MIME type.
      filename: Platform.OS === 'ios' ? 'Doorplate.jpg' : 'Doorplate',
    }),

  shareFile: ({fileName, mimeType, content}) => {
    const base64 = fromByteArray(new TextEncoder().encode(content));
    // With `url`, Android would append ".null" for a MIME type that it does not know.
    return openShareSheet({
      urls: [`data:${mimeType};base64,${base64}`],
      filenames: [fileName],
    });
  },
};
