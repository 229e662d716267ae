import {type RefObject, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  type CameraDevice,
  type CameraOutput,
  type CameraRef,
  type Constraint,
} from 'react-native-vision-camera';
import {useLatestCallback} from '../../../utils/useLatestCallback';
import type {CameraPreviewProps} from '../../interfaces/arCamera';
import type {useSessionStatus} from './useSessionStatus';

/** Stabilisation crops and shifts the picture under the labels. */
const CONSTRAINTS: Constraint[] = [
  {previewStabilizationMode: 'off'},
  {videoStabilizationMode: 'off'},
];

type CameraSessionProps = Pick<
  CameraPreviewProps,
  'isActive' | 'isTorchOn' | 'onStateChange'
> & {
  cameraRef: RefObject<CameraRef | null>;
  session: ReturnType<typeof useSessionStatus>;
  device: CameraDevice;
  outputs?: CameraOutput[];
  focalLengthRatio: number;
};

const CameraSession = ({
  cameraRef,
  session: {status, eventHandlers},
  device,
  outputs,
  focalLengthRatio,
  isActive,
  isTorchOn,
  onStateChange,
}: CameraSessionProps) => {
  const reportState = useLatestCallback(onStateChange);
  const {hasTorch} = device;

  useEffect(() => {
    if (status === 'starting') {
      reportState({status});
    } else if (status === 'running') {
      reportState({status, focalLengthRatio, hasTorch});
    } else {
      reportState({status: 'failed', reason: status});
    }
  }, [status, focalLengthRatio, hasTorch, reportState]);

  // The `torchMode` prop reports a refusal (a closed camera, an overheated
  // phone) as a session error, although the preview is unaffected.
  useEffect(() => {
    if (hasTorch && status === 'running') {
      cameraRef.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(() => {});
    }
  }, [cameraRef, hasTorch, isTorchOn, status]);

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={outputs}
      constraints={CONSTRAINTS}
      isActive={isActive}
      orientationSource="interface"
      resizeMode="cover"
      // Android's default SurfaceView does not support layering.
      implementationMode="compatible"
      {...eventHandlers}
    />
  );
};

export default CameraSession;
