import type {Permissions} from '../../services/interfaces/permissions';
import {simulator, updateSimulator} from '../simulator/simulator';
import {showSystemNotice} from './systemNotice';

const openSettings = async () =>
  showSystemNotice(
    'A phone opens its Settings here. Change the permission in the simulator.',
  );

export const permissions: Permissions = {
  checkCamera: async () => simulator.getValue().cameraPermission,
  checkLocation: async () => simulator.getValue().locationPermission,
  requestCamera: () => {
    const {cameraPermission, promptAnswer} = simulator.getValue();
    if (cameraPermission === 'denied') {
      updateSimulator({
        cameraPermission:
          promptAnswer === 'approximate' ? 'granted' : promptAnswer,
      });
    }
    return permissions.checkCamera();
  },
  requestLocation: () => {
    const {locationPermission, promptAnswer} = simulator.getValue();
    if (
      locationPermission === 'denied' ||
      locationPermission === 'approximate'
    ) {
      updateSimulator({locationPermission: promptAnswer});
    }
    return permissions.checkLocation();
  },
  openAppSettings: openSettings,
  openLocationSettings: openSettings,
};
