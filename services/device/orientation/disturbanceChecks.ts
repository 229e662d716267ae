import {
  SensorType,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedSensor,
  useSharedValue,
} from 'react-native-reanimated';
import type {Orientation} from '../../../models/sensors';
import {type HeadingDrift, updateHeadingDrift} from './headingDrift';

const MAX_FIELD_DEVIATION = 0.25;
const MAX_HEADING_DRIFT_DEG = 10;

/** Core Motion turns its heading towards north during its first samples. */
const SETTLING_TIME_MS = 2000;

type DisturbanceInput = {
  magneticOrientation: SharedValue<Orientation | null>;
  /** Of the World Magnetic Model; null without a position. */
  expectedFieldMicrotesla: number | null;
};

/** Android's magnetometer is calibrated, so its magnitude can be compared with the model's. */
export const useFieldStrengthCheck = ({
  expectedFieldMicrotesla,
}: DisturbanceInput) => {
  const {sensor} = useAnimatedSensor(SensorType.MAGNETIC_FIELD, {
    interval: 100,
  });

  return (): boolean => {
    const {x, y, z} = sensor.get();
    const fieldMicrotesla = Math.hypot(x, y, z);
    return (
      expectedFieldMicrotesla !== null &&
      fieldMicrotesla > 0 &&
      Math.abs(fieldMicrotesla / expectedFieldMicrotesla - 1) >
        MAX_FIELD_DEVIATION
    );
  };
};

/** On iOS the magnetometer includes the phone's own field, so the heading is compared with the gyroscope. */
export const useHeadingDriftCheck = ({
  magneticOrientation,
}: DisturbanceInput) => {
  const {sensor: gyroscope} = useAnimatedSensor(SensorType.GYROSCOPE, {
    adjustToInterfaceOrientation: false,
  });
  const firstSampleTimeMs = useSharedValue<number | null>(null);
  const drift = useSharedValue<HeadingDrift | null>(null);

  useAnimatedReaction(
    () => magneticOrientation.get(),
    orientation => {
      if (orientation === null) {
        return;
      }
      const timeMs = Date.now();
      const startTimeMs = firstSampleTimeMs.get();
      if (startTimeMs === null) {
        firstSampleTimeMs.set(timeMs);
      } else if (timeMs - startTimeMs > SETTLING_TIME_MS) {
        drift.set(
          updateHeadingDrift(drift.get(), orientation, gyroscope.get(), timeMs),
        );
      }
    },
  );

  return (): boolean =>
    Math.abs(drift.get()?.driftDeg ?? 0) > MAX_HEADING_DRIFT_DEG;
};
