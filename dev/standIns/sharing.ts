import type {PhotoLibrary} from '../../services/interfaces/photoLibrary';
import type {Sharing} from '../../services/interfaces/sharing';
import {deviceOutput} from '../simulator/deviceOutput';
import {simulator} from '../simulator/simulator';
import {showSystemNotice} from './systemNotice';

const PHOTO_FILE_NAME = 'doorplate.jpg';

const downloadFile = (fileName: string, uri: string): void => {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = uri;
  link.click();
};

export const photoLibrary: PhotoLibrary = {
  savePhoto: async uri => {
    if (simulator.getValue().photoPermission !== 'granted') {
      return 'permissionDenied';
    }
    deviceOutput.savedPhotos.push(uri);
    downloadFile(PHOTO_FILE_NAME, uri);
    return 'saved';
  },
};

export const sharing: Sharing = {
  shareText: async text => showSystemNotice(`Shared: ${text}`),
  sharePhoto: async dataUri => {
    deviceOutput.sharedPhotos.push(dataUri);
    downloadFile(PHOTO_FILE_NAME, dataUri);
  },
  shareFile: async file => {
    const blob = new Blob([file.content], {type: file.mimeType});
    downloadFile(file.fileName, URL.createObjectURL(blob));
  },
};
