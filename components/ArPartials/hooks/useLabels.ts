import {useCallback, useMemo} from 'react';
import type {SharedValue} from 'react-native-reanimated';
import {useNearbyScene} from '../../../context/useNearbyScene';
import {toCoordinates, type LocalFrame} from '../../../domain/geo/localFrame';
import type {MarkerAnchor} from '../../../domain/geo/markerPlacement';
import {getCameraAxes, getHeadingDeg} from '../../../domain/geo/orientation';
import type {Viewport} from '../../../domain/geo/projection';
import type {Label} from '../../../domain/labels/label';
import {layoutLabels} from '../../../domain/labels/layoutLabels';
import {MAX_RANGE_WITHOUT_OWN_TILE_M} from '../../../domain/rangeLimits';
import {getLowConfidenceReasons} from '../../../domain/targeting/confidence';
import type {AddressPoint} from '../../../models/addressPoint';
import type {Orientation} from '../../../models/sensors';
import {useStoreSelector} from '../../../redux/hooks/storeHooks';
import {selectDestinationPointId} from '../../../redux/slices/arSlice';
import type {FilteredFix} from '../../../services/location/positionTracker';
import type {PlateVariant} from '../../Reusable/NumberPlate';
import type {Guidance} from './useGuidance';
import {
  useOrientationResult,
  type OrientationReducer,
} from './useOrientationResult';
import type {ResolvedTarget} from './useTarget';

/** Flat, so that a memoized component can take it as props. */
export type ArLabel = MarkerAnchor &
  Pick<Label, 'point' | 'plateHeight' | 'stemLength'> & {variant: PlateVariant};

type LabelLayout = {frame: LocalFrame; labels: Label[]};

export const useLabels = (
  orientation: SharedValue<Orientation | null>,
  fix: FilteredFix | null,
  viewport: Viewport,
  target: ResolvedTarget | null,
  guidance: Guidance | null,
): ArLabel[] => {
  const {scene, status} = useNearbyScene();
  const settings = useStoreSelector(state => state.settings);
  const {eyeHeightM, maxLabels} = settings;
  const radiusM =
    status === 'ok' ? settings.radiusM : MAX_RANGE_WITHOUT_OWN_TILE_M;
  const destinationId = useStoreSelector(selectDestinationPointId);
  const targetId = target?.point?.id ?? null;
  // Raised above the target's plate, the destination's would be under the guidance card.
  const isDestinationInView =
    destinationId !== null && guidance?.bearing?.edge === null;
  const dominantId = isDestinationInView ? destinationId : targetId;
  const isTargetLowConfidence = target?.isLowConfidence;
  const accuracyM = fix?.accuracyM;

  const updateLayout = useCallback<OrientationReducer<LabelLayout>>(
    (sample, previous) => {
      if (!scene || !fix) {
        return null;
      }
      const view = {
        position: fix.position,
        headingDeg: getHeadingDeg(getCameraAxes(sample)),
        eyeHeightM,
        viewport,
        radiusM,
        maxLabels,
        targetId: dominantId,
        destinationId,
      };
      return {
        frame: scene.frame,
        labels: layoutLabels(scene, view, previous?.labels ?? []),
      };
    },
    [
      scene,
      fix,
      eyeHeightM,
      viewport,
      radiusM,
      maxLabels,
      dominantId,
      destinationId,
    ],
  );
  const layout = useOrientationResult(orientation, updateLayout);

  return useMemo(() => {
    if (!layout || accuracyM === undefined) {
      return [];
    }
    const getVariant = ({id, source}: AddressPoint): PlateVariant => {
      if (id === destinationId) {
        return 'highlight';
      }
      if (id === targetId) {
        return isTargetLowConfidence ? 'lowConfidence' : 'target';
      }
      const reasons = getLowConfidenceReasons({
        accuracyM,
        matchDistanceM: 0,
        source,
      });
      return reasons.length > 0 ? 'lowConfidence' : 'standard';
    };
    return layout.labels.map(
      ({point, anchor, heightM, plateHeight, stemLength}) => ({
        ...toCoordinates(layout.frame, anchor),
        point,
        heightM,
        plateHeight,
        stemLength,
        variant: getVariant(point),
      }),
    );
  }, [layout, accuracyM, destinationId, targetId, isTargetLowConfidence]);
};
