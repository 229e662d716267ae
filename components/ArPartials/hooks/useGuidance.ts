import {useCallback, useMemo, useState} from 'react';
import type {SharedValue} from 'react-native-reanimated';
import {useNearbyScene} from '../../../context/useNearbyScene';
import {describeDestination} from '../../../domain/describeDestination';
import {getDistanceM} from '../../../domain/geo/geodesy';
import {
  createViewerPose,
  type MarkerAnchor,
} from '../../../domain/geo/markerPlacement';
import type {Viewport} from '../../../domain/geo/projection';
import {
  detectArrival,
  getRelativeBearing,
  type RelativeBearing,
} from '../../../domain/guidance';
import {getDoorPosition} from '../../../domain/records/doorPosition';
import type {Scene} from '../../../domain/scene/buildScene';
import type {Destination} from '../../../models/destination';
import type {Orientation} from '../../../models/sensors';
import {useStoreSelector} from '../../../redux/hooks/storeHooks';
import {selectDestinationPointId} from '../../../redux/slices/arSlice';
import type {FilteredFix} from '../../../services/location/positionTracker';
import {
  useOrientationResult,
  type OrientationReducer,
} from './useOrientationResult';

const DESTINATION_HEIGHT_M = 2.3;

export type Guidance = {
  destination: Destination;
  title: string;
  anchor: MarkerAnchor;
  /** In whole metres. Null without a fix. */
  distanceM: number | null;
  /** Null without a fix or a reliable compass. */
  bearing: RelativeBearing | null;
  hasArrived: boolean;
};

type GuidanceInput = {
  orientation: SharedValue<Orientation | null>;
  isCompassReliable: boolean;
  fix: FilteredFix | null;
  viewport: Viewport;
  targetId?: string;
};

const getDestinationAnchor = (
  destination: Destination,
  scene: Scene | null,
): MarkerAnchor => {
  const door =
    destination.kind === 'address' &&
    getDoorPosition(scene, destination.addressPointId);
  const {lat, lng} = door || describeDestination(destination).position;
  return {lat, lng, heightM: DESTINATION_HEIGHT_M};
};

/** Null without a destination. It needs no camera, and gives as much as the sensors allow. */
export const useGuidance = ({
  orientation,
  isCompassReliable,
  fix,
  viewport,
  targetId,
}: GuidanceInput): Guidance | null => {
  const {scene} = useNearbyScene();
  const destination = useStoreSelector(state => state.ar.destination);
  const isTarget = useStoreSelector(selectDestinationPointId) === targetId;
  const eyeHeightM = useStoreSelector(state => state.settings.eyeHeightM);
  const [reachedDestination, setReachedDestination] =
    useState<Destination | null>(null);

  const anchor = useMemo(
    () => destination && getDestinationAnchor(destination, scene),
    [destination, scene],
  );

  const updateBearing = useCallback<OrientationReducer<RelativeBearing>>(
    (sample, previous) => {
      if (!fix || !anchor || !isCompassReliable) {
        return null;
      }
      const pose = createViewerPose(sample, fix.position, eyeHeightM);
      return getRelativeBearing(pose, viewport, anchor, previous);
    },
    [fix, anchor, isCompassReliable, eyeHeightM, viewport],
  );
  const bearing = useOrientationResult(orientation, updateBearing);

  const distanceM =
    fix && anchor && Math.round(getDistanceM(fix.position, anchor));
  const hadArrived = destination !== null && destination === reachedDestination;
  const hasArrived =
    fix !== null &&
    distanceM !== null &&
    detectArrival({distanceM, accuracyM: fix.accuracyM, isTarget}, hadArrived);
  if (hasArrived !== hadArrived) {
    setReachedDestination(hasArrived ? destination : null);
  }

  return useMemo(() => {
    if (!destination || !anchor) {
      return null;
    }
    const {title} = describeDestination(destination);
    return {destination, title, anchor, distanceM, bearing, hasArrived};
  }, [destination, anchor, distanceM, bearing, hasArrived]);
};
