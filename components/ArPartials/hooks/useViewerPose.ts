import {useLayoutEffect} from 'react';
import {
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {getAngleDifferenceDeg} from '../../../domain/geo/angles';
import {getDistanceM} from '../../../domain/geo/geodesy';
import {
  createViewerPose,
  type ViewerPose,
} from '../../../domain/geo/markerPlacement';
import type {Coordinates} from '../../../models/coordinates';
import type {Orientation} from '../../../models/sensors';
import {useStoreSelector} from '../../../redux/hooks/storeHooks';

/** As long as the interval between fixes, so that walking looks continuous. */
const INTERPOLATION = {
  duration: 1000,
  easing: Easing.linear,
  // Without it the labels would jump against the moving picture.
  reduceMotion: ReduceMotion.Never,
};

/** A longer step is a correction rather than movement, and is applied at once. */
const MAX_INTERPOLATED_STEP_M = 15;

/** The pose of each frame, with the position interpolated between fixes. */
export const useViewerPose = (
  orientation: SharedValue<Orientation | null>,
  position: Coordinates,
): DerivedValue<ViewerPose | null> => {
  const eyeHeightM = useStoreSelector(state => state.settings.eyeHeightM);
  const lat = useSharedValue(position.lat);
  const lng = useSharedValue(position.lng);

  useLayoutEffect(() => {
    const current = {lat: lat.get(), lng: lng.get()};
    if (getDistanceM(current, position) > MAX_INTERPOLATED_STEP_M) {
      lat.set(position.lat);
      lng.set(position.lng);
    } else {
      const unwrappedLng =
        current.lng + getAngleDifferenceDeg(current.lng, position.lng);
      lat.set(withTiming(position.lat, INTERPOLATION));
      lng.set(withTiming(unwrappedLng, INTERPOLATION));
    }
  }, [position, lat, lng]);

  return useDerivedValue(() => {
    const sample = orientation.get();
    return (
      sample &&
      createViewerPose(sample, {lat: lat.get(), lng: lng.get()}, eyeHeightM)
    );
  });
};
