import {useEffect, useImperativeHandle, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {toLocalPoint} from '../../domain/geo/localFrame';
import type {
  CameraPreviewProps,
  CameraState,
} from '../../services/interfaces/arCamera';
import {useLatestCallback} from '../../utils/useLatestCallback';
import {useObservable} from '../../utils/useObservable';
import {simulator} from '../simulator/simulator';
import type {SimulatorState} from '../simulator/simulatorState';
import {sampleDepth} from '../street/depthSamples';
import {drawStreet} from '../street/drawStreet';
import {nearbyStreet} from '../street/nearbyStreet';
import {FOCAL_LENGTH_RATIO} from '../street/pinholeCamera';

const DEPTH_INTERVAL_MS = 200;

const getCameraState = (camera: SimulatorState['camera']): CameraState => {
  switch (camera) {
    case 'running':
      return {
        status: camera,
        focalLengthRatio: FOCAL_LENGTH_RATIO,
        hasTorch: true,
      };
    case 'starting':
      return {status: camera};
    default:
      return {status: 'failed', reason: camera};
  }
};

const CameraPreview = ({
  ref,
  isActive,
  isTorchOn,
  onStateChange,
  onDepthSamples,
}: CameraPreviewProps) => {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [size, setSize] = useState({width: innerWidth, height: innerHeight});
  const model = useObservable(nearbyStreet);
  const {
    position: {lat, lng},
    headingDeg,
    pitchDeg,
    camera,
    isWallDetectionOn,
  } = useObservable(simulator);
  const isRunning = isActive && camera === 'running';
  const viewpoint = useMemo(
    () => ({eye: toLocalPoint(model.frame, {lat, lng}), headingDeg, pitchDeg}),
    [model, lat, lng, headingDeg, pitchDeg],
  );
  const getIsRunning = useLatestCallback(() => isRunning);
  const emitDepthSamples = useLatestCallback(() =>
    onDepthSamples(sampleDepth(model.walls, viewpoint)),
  );

  useImperativeHandle(ref, () => ({
    takeStill: async () => {
      if (!getIsRunning()) {
        throw new Error('takeStill was called while the camera is not running');
      }
      return canvasRef.current!.toDataURL('image/jpeg');
    },
  }));

  useEffect(() => {
    onStateChange(getCameraState(isActive ? camera : 'starting'));
  }, [onStateChange, isActive, camera]);

  useEffect(() => {
    if (camera === 'running') {
      const context = canvasRef.current!.getContext('2d')!;
      drawStreet(context, model, viewpoint);
      return () => context.reset();
    }
  }, [camera, model, viewpoint, size]);

  useEffect(() => {
    if (isRunning && isWallDetectionOn) {
      const timer = setInterval(emitDepthSamples, DEPTH_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isRunning, isWallDetectionOn, emitDepthSamples]);

  return (
    <View
      style={[StyleSheet.absoluteFill, isTorchOn && styles.torchLight]}
      onLayout={({nativeEvent}) => setSize(nativeEvent.layout)}>
      <canvas
        ref={canvasRef}
        width={size.width * devicePixelRatio}
        height={size.height * devicePixelRatio}
      />
    </View>
  );
};

const styles = StyleSheet.create({torchLight: {filter: 'brightness(1.2)'}});

export default CameraPreview;
