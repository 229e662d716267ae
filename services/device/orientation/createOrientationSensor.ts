import {magneticField} from 'magvar';
import {useEffect, useMemo} from 'react';
import {Platform} from 'react-native';
import {
  IOSReferenceFrame,
  type SensorConfig,
  SensorType,
  useAnimatedReaction,
  useAnimatedSensor,
  useSharedValue,
} from 'react-native-reanimated';
import {rotateHeading} from '../../../domain/geo/orientation';
import type {Orientation} from '../../../models/sensors';
import {useLatestCallback} from '../../../utils/useLatestCallback';
import type {ArCamera, OrientationSensorProps} from '../../interfaces/arCamera';
import {useFieldStrengthCheck, useHeadingDriftCheck} from './disturbanceChecks';
import {
  isValidRotation,
  readAndroidRotation,
  readIosRotation,
} from './rotationSample';
import {
  createTrackingMonitor,
  TRACKING_POLL_INTERVAL_MS,
} from './trackingMonitor';

const ROTATION_SENSOR_CONFIG: SensorConfig = {
  // With a numeric interval, Android drops each sample that arrives slightly early.
  interval: 'auto',
  // The adjustment rebuilds the quaternion from Euler angles, even in portrait.
  adjustToInterfaceOrientation: false,
  // The default frame has no north reference.
  iosReferenceFrame: IOSReferenceFrame.XMagneticNorthZVertical,
};

export const createOrientationSensor = (): ArCamera['OrientationSensor'] => {
  const isIos = Platform.OS === 'ios';
  const readRotation = isIos ? readIosRotation : readAndroidRotation;
  const useDisturbanceCheck = isIos
    ? useHeadingDriftCheck
    : useFieldStrengthCheck;

  const OrientationSensor = ({
    orientation,
    position,
    onTrackingChange,
  }: OrientationSensorProps) => {
    const modelField = useMemo(
      () => position && magneticField(position.lat, position.lng),
      [position],
    );
    const declinationDeg = modelField?.declination ?? 0;
    const {sensor} = useAnimatedSensor(
      SensorType.ROTATION,
      ROTATION_SENSOR_CONFIG,
    );
    const magneticOrientation = useSharedValue<Orientation | null>(null);
    const sampleCount = useSharedValue(0);

    useAnimatedReaction(
      () => sensor.get(),
      (sample, previousSample) => {
        // The first value is the last sample of the previous mount.
        const isNew = previousSample !== null && sample !== previousSample;
        if (isNew && isValidRotation(sample)) {
          const rotation = readRotation(sample);
          magneticOrientation.set(rotation);
          orientation.set(rotateHeading(rotation, declinationDeg));
          sampleCount.set(sampleCount.get() + 1);
        }
      },
    );

    const checkIsDisturbed = useLatestCallback(
      useDisturbanceCheck({
        magneticOrientation,
        expectedFieldMicrotesla: modelField && modelField.f / 1000,
      }),
    );
    const reportTracking = useLatestCallback(onTrackingChange);

    useEffect(() => {
      const updateTracking = createTrackingMonitor(reportTracking);
      const timer = setInterval(() => {
        updateTracking({
          sampleCount: sampleCount.get(),
          isDisturbed: checkIsDisturbed(),
        });
      }, TRACKING_POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [checkIsDisturbed, reportTracking, sampleCount]);

    return null;
  };

  return OrientationSensor;
};
