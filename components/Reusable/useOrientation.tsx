import {useCallback, useEffect, useState} from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
} from 'react-native-reanimated';
import {useServices} from '../../context/ServicesContext';
import {usePosition} from '../../context/usePosition';
import {smoothOrientation} from '../../domain/sensors/orientationFilter';
import type {Orientation} from '../../models/sensors';
import type {TrackingState} from '../../services/interfaces/arCamera';

const WAITING: TrackingState = {status: 'waiting'};

/**
 * The smoothed orientation, updated on the UI thread; null while inactive. The
 * caller must render `sensorElement`.
 */
export const useOrientation = (isActive: boolean) => {
  const {OrientationSensor} = useServices().camera;
  const position = usePosition();
  const sample = useSharedValue<Orientation | null>(null);
  const orientation = useSharedValue<Orientation | null>(null);
  const [tracking, setTracking] = useState<TrackingState>(WAITING);

  const smoothLatestSample = useCallback(
    ({timeSincePreviousFrame}: FrameInfo) => {
      'worklet';
      const latestSample = sample.get();
      orientation.set(
        latestSample &&
          smoothOrientation(
            orientation.get(),
            latestSample,
            timeSincePreviousFrame ?? 0,
          ),
      );
    },
    [sample, orientation],
  );
  const frameCallback = useFrameCallback(smoothLatestSample, false);

  useEffect(() => {
    if (!isActive) {
      return;
    }
    frameCallback.setActive(true);
    return () => {
      frameCallback.setActive(false);
      sample.set(null);
      orientation.set(null);
      setTracking(WAITING);
    };
  }, [isActive, frameCallback, sample, orientation]);

  const sensorElement = isActive && (
    <OrientationSensor
      orientation={sample}
      position={position}
      onTrackingChange={setTracking}
    />
  );

  return {orientation, tracking, sensorElement};
};
