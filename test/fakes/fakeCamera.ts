import {useEffect, useImperativeHandle} from 'react';
import {createOrientation} from '../../domain/geo/orientation';
import type {
  ArCamera,
  CameraState,
  TrackingState,
} from '../../services/interfaces/arCamera';
import {createObservable} from '../../utils/observable';

type FakeCameraOptions = {cameraState?: CameraState; tracking?: TrackingState};

/** It is level and faces north until `orientationSample` is set. */
export const createFakeCamera = ({
  cameraState = {status: 'running', focalLengthRatio: 0.75, hasTorch: true},
  tracking = {status: 'ok'},
}: FakeCameraOptions = {}) => {
  const orientationSample = createObservable(createOrientation(0, 0));
  const hardware = {
    isCameraActive: false,
    isTorchOn: false,
    isSensorActive: false,
  };

  const Preview: ArCamera['Preview'] = ({
    ref,
    isActive,
    isTorchOn,
    onStateChange,
  }) => {
    useImperativeHandle(ref, () => ({
      takeStill: async () => 'file:///still.jpg',
    }));
    useEffect(() => {
      onStateChange(cameraState);
    }, [onStateChange]);
    useEffect(() => {
      Object.assign(hardware, {isCameraActive: isActive, isTorchOn});
    }, [isActive, isTorchOn]);
    return null;
  };

  const OrientationSensor: ArCamera['OrientationSensor'] = ({
    orientation,
    onTrackingChange,
  }) => {
    useEffect(() => {
      const emitSample = () => orientation.set(orientationSample.getValue());
      const unsubscribe = orientationSample.subscribe(emitSample);
      hardware.isSensorActive = true;
      emitSample();
      onTrackingChange(tracking);
      return () => {
        hardware.isSensorActive = false;
        unsubscribe();
      };
    }, [orientation, onTrackingChange]);
    return null;
  };

  return {Preview, OrientationSensor, orientationSample, hardware};
};
