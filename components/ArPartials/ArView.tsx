import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, useRef, useState} from 'react';
import {Image, StyleSheet} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {CAMERA_THEME, ThemeContext} from '../../context/ThemeContext';
import {
  createViewport,
  DEFAULT_FOCAL_LENGTH_RATIO,
} from '../../domain/geo/projection';
import type {Stage} from '../../domain/pipeline';
import {useStoreDispatch, useStoreSelector} from '../../redux/hooks/storeHooks';
import {closeSheet} from '../../redux/slices/sheetSlice';
import type {
  CameraHandle,
  CameraState,
  TrackingState,
} from '../../services/interfaces/arCamera';
import {useIsAppVisible} from '../../utils/useIsAppVisible';
import SubscribeOverlay from '../PaywallPartials/SubscribeOverlay';
import {useFreeArTime} from '../PaywallPartials/useFreeArTime';
import {useOrientation} from '../Reusable/useOrientation';
import ArOverlay from './ArOverlay';
import CameraFailureNotice from './CameraFailureNotice';
import {useBlurredStill} from './hooks/useBlurredStill';
import {useIsIdle} from './hooks/useIsIdle';
import {useKeepAwake} from './hooks/useKeepAwake';
import {useMeasuredDistance} from './hooks/useMeasuredDistance';
import MemoSheetAvoidingView from './MemoSheetAvoidingView';
import PausedNotice from './PausedNotice';

const getTrackingStage = (
  cameraState: CameraState,
  tracking: TrackingState,
): Stage => {
  switch (cameraState.status) {
    case 'starting':
      return {status: 'waiting'};
    case 'failed':
      return cameraState;
    case 'running':
      return tracking;
  }
};

type ArViewProps = {width: number; height: number};

/** Decides when the camera and the sensors run, and what covers the picture. */
const ArView = ({width, height}: ArViewProps) => {
  const dispatch = useStoreDispatch();
  const {Preview} = useServices().camera;
  const isFocused = useIsFocused();
  const isVisible = useIsAppVisible() && isFocused;
  const camera = useRef<CameraHandle>(null);
  const [cameraState, setCameraState] = useState<CameraState>({
    status: 'starting',
  });
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isRunning = cameraState.status === 'running';

  const {orientation, tracking, sensorElement} = useOrientation(isVisible);
  const {measuredDistanceM, handleDepthSamples} =
    useMeasuredDistance(orientation);
  const isIdle = useIsIdle(orientation);
  const {remainingSeconds, isTimeUp} = useFreeArTime(
    isVisible && isRunning && !isIdle,
  );
  const still = useBlurredStill(
    camera,
    isVisible && isRunning,
    isTimeUp,
    height,
  );
  const isCameraActive = isVisible && !isIdle && still.status === 'none';
  useKeepAwake(isCameraActive);

  const isFindOpen = useStoreSelector(
    state => state.sheet.request?.kind === 'find',
  );
  useEffect(() => {
    if (isTimeUp && isFindOpen) {
      dispatch(closeSheet());
    }
  }, [isTimeUp, isFindOpen, dispatch]);

  const focalLengthRatio = isRunning
    ? cameraState.focalLengthRatio
    : DEFAULT_FOCAL_LENGTH_RATIO;
  const viewport = useMemo(
    () => createViewport(width, height, focalLengthRatio),
    [width, height, focalLengthRatio],
  );
  const hasTorch = isRunning && cameraState.hasTorch;
  const torch = useMemo(
    () =>
      hasTorch
        ? {isOn: isTorchOn, onToggle: () => setIsTorchOn(!isTorchOn)}
        : null,
    [hasTorch, isTorchOn],
  );

  return (
    <MemoSheetAvoidingView height={height}>
      <Preview
        ref={camera}
        isActive={isCameraActive}
        isTorchOn={isTorchOn && isCameraActive}
        onStateChange={setCameraState}
        onDepthSamples={handleDepthSamples}
      />
      {!isTimeUp && sensorElement}
      <ThemeContext value={CAMERA_THEME}>
        {cameraState.status === 'failed' && !isTimeUp && (
          <CameraFailureNotice />
        )}
        {isVisible && !isTimeUp && (
          <ArOverlay
            camera={camera}
            orientation={orientation}
            viewport={viewport}
            trackingStage={getTrackingStage(cameraState, tracking)}
            isCompassReliable={tracking.status === 'ok'}
            isPaused={isIdle}
            measuredDistanceM={measuredDistanceM}
            remainingSeconds={remainingSeconds}
            torch={torch}
          />
        )}
        {isIdle && !isTimeUp && <PausedNotice />}
      </ThemeContext>
      {still.status === 'ok' && (
        <Image
          testID="blurred-still"
          source={{uri: still.uri}}
          blurRadius={still.blurRadius}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      {isTimeUp && <SubscribeOverlay />}
    </MemoSheetAvoidingView>
  );
};

export default ArView;
