import {useMemo, useState} from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useTheme} from '../../context/ThemeContext';
import {getCameraAxes, getFacingDeg} from '../../domain/geo/orientation';
import type {Coordinates} from '../../models/coordinates';
import type {Orientation} from '../../models/sensors';
import type {MapMarker} from '../../services/interfaces/mapSurface';
import {MARKER_ANCHORS, MARKER_Z_INDEXES} from './markerLayout';
import UserLocation from './UserLocation';

/** The user's marker, or none without a position. Its cone turns without a render. */
export const useUserMarker = (
  position: Coordinates | null,
  orientation: SharedValue<Orientation | null>,
): MapMarker[] => {
  const {isDark} = useTheme();
  const [hasCone, setHasCone] = useState(false);

  useAnimatedReaction(
    () => orientation.get() !== null,
    (hasOrientation, previous) => {
      if (hasOrientation !== (previous ?? false)) {
        scheduleOnRN(setHasCone, hasOrientation);
      }
    },
  );
  // Whole degrees, so that sensor noise does not update the marker on every frame.
  const rotationDeg = useDerivedValue(() => {
    const current = orientation.get();
    return current ? Math.round(getFacingDeg(getCameraAxes(current))) : 0;
  });

  return useMemo(
    () =>
      position
        ? [
            {
              key: `user/${hasCone}/${isDark}`,
              position,
              content: <UserLocation hasCone={hasCone} isDark={isDark} />,
              anchor: MARKER_ANCHORS.center,
              zIndex: MARKER_Z_INDEXES.user,
              rotationDeg,
            },
          ]
        : [],
    [position, hasCone, isDark, rotationDeg],
  );
};
