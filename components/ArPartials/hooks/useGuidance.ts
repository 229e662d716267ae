import {useCallback, useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';
import {useServices} from '../../../context/ServicesContext';
import {useNearbyScene} from '../../../context/useNearbyScene';
import {getAddressTitle} from '../../../domain/address/addressText';
import {toCoordinates} from '../../../domain/geo/localFrame';
import {
  createViewerPose,
  type MarkerAnchor,
} from '../../../domain/geo/markerPlacement';
import type {Viewport} from '../../../domain/geo/projection';
import {computeGuidance, type Guidance} from '../../../domain/guidance';
import type {Scene} from '../../../domain/scene/buildScene';
import {getAddressAnchor} from '../../../domain/scene/sceneQueries';
import type {Coordinates} from '../../../models/coordinates';
import type {Destination} from '../../../models/destination';
import type {Orientation} from '../../../models/sensors';
import {useStoreSelector} from '../../../redux/hooks/storeHooks';
import type {FilteredFix} from '../../../services/location/positionTracker';
import {
  useOrientationResult,
  type OrientationReducer,
} from './useOrientationResult';

const DESTINATION_HEIGHT_M = 2.3;

export type ActiveGuidance = Guidance & {
  destination: Destination;
  title: string;
  anchor: MarkerAnchor;
};

const getDestinationPosition = (
  destination: Destination,
  scene: Scene | null,
): Coordinates => {
  if (destination.kind === 'memo') {
    return destination.position;
  }
  const door =
    scene &&
    destination.addressPointId &&
    getAddressAnchor(scene, destination.addressPointId);
  return door ? toCoordinates(scene.frame, door) : destination.address;
};

const getDestinationTitle = (destination: Destination): string =>
  destination.kind === 'memo'
    ? destination.text
    : getAddressTitle(destination.address);

/** Follows the chosen destination, and signals aiming at it and arriving. */
export const useGuidance = (
  orientation: SharedValue<Orientation | null>,
  fix: FilteredFix | null,
  viewport: Viewport,
): ActiveGuidance | null => {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const {scene} = useNearbyScene();
  const destination = useStoreSelector(state => state.ar.destination);
  const eyeHeightM = useStoreSelector(state => state.settings.eyeHeightM);
  const title = destination ? getDestinationTitle(destination) : '';

  const anchor = useMemo(() => {
    const position = destination && getDestinationPosition(destination, scene);
    return (
      position && {
        lat: position.lat,
        lng: position.lng,
        heightM: DESTINATION_HEIGHT_M,
      }
    );
  }, [destination, scene]);

  const updateGuidance = useCallback<OrientationReducer<ActiveGuidance>>(
    (sample, previous) => {
      if (!fix || !destination || !anchor) {
        return null;
      }
      const pose = createViewerPose(sample, fix.position, eyeHeightM);
      const guidance = computeGuidance(
        pose,
        viewport,
        anchor,
        previous?.destination === destination ? previous : null,
      );
      return {...guidance, destination, title, anchor};
    },
    [fix, destination, title, anchor, eyeHeightM, viewport],
  );
  const guidance = useOrientationResult(orientation, updateGuidance);
  const aimedTitle = guidance?.isAimedAt && guidance.title;
  const arrivedTitle = guidance?.hasArrived && guidance.title;

  useEffect(() => {
    if (aimedTitle) {
      haptics.playTick();
      AccessibilityInfo.announceForAccessibility(
        t('camera.guidance.aimedAnnouncement', {destination: aimedTitle}),
      );
    }
  }, [aimedTitle, haptics, t]);

  useEffect(() => {
    if (arrivedTitle) {
      haptics.playSuccess();
      AccessibilityInfo.announceForAccessibility(
        t('camera.guidance.arrivedAnnouncement', {destination: arrivedTitle}),
      );
    }
  }, [arrivedTitle, haptics, t]);

  return guidance;
};
