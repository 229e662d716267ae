import isDeepEqual from 'fast-deep-equal';
import {useCallback, useMemo} from 'react';
import type {SharedValue} from 'react-native-reanimated';
import {useGeocodedAddress} from '../../../context/useGeocodedAddress';
import {useNearbyScene} from '../../../context/useNearbyScene';
import {getPlateText} from '../../../domain/address/addressText';
import {
  getCameraAxes,
  getHeadingDeg,
  getPitchDeg,
} from '../../../domain/geo/orientation';
import {MAX_RANGE_WITHOUT_OWN_TILE_M} from '../../../domain/rangeLimits';
import {getLowConfidenceReasons} from '../../../domain/targeting/confidence';
import {selectTarget} from '../../../domain/targeting/selectTarget';
import type {AddressPoint} from '../../../models/addressPoint';
import type {Orientation} from '../../../models/sensors';
import type {Target} from '../../../models/target';
import {useStoreSelector} from '../../../redux/hooks/storeHooks';
import type {FilteredFix} from '../../../services/location/positionTracker';
import {
  useOrientationResult,
  type OrientationReducer,
} from './useOrientationResult';

/** Five decimals of a degree are about a metre. */
const GEOCODER_POSITION_DECIMALS = 5;

/** Beyond this, hand tremor moves a pitch-ranged target by metres, and it would never be steady. */
const MAX_STEADY_RANGE_M = 20;
const DISTANT_TARGET_TOLERANCE_M = 12;

export type ResolvedTarget = Target & {
  /** `point`, or else the geocoder's answer. Null while neither exists. */
  address: AddressPoint | null;
  hasGeocoderFailed: boolean;
  isLowConfidence: boolean;
};

const isLowConfidence = ({point, matchDistanceM}: Target, accuracyM: number) =>
  getLowConfidenceReasons({
    accuracyM,
    matchDistanceM,
    source: point?.source ?? 'reverse',
  }).length > 0;

const getRenderedFields = (target: Target | null) =>
  target && [
    target.point ??
      [target.position.lat, target.position.lng].map(degrees =>
        degrees.toFixed(GEOCODER_POSITION_DECIMALS),
      ),
    target.alternatives,
    target.range.method,
    Math.round(target.range.distanceM),
    isLowConfidence(target, 0),
  ];

const isRenderedAlike = (a: Target | null, b: Target | null) =>
  isDeepEqual(getRenderedFields(a), getRenderedFields(b));

/** What the reticle is aimed at. Null without a `fix` or an orientation. */
export const useTarget = (
  orientation: SharedValue<Orientation | null>,
  fix: FilteredFix | null,
  measuredDistanceM: number | null,
): ResolvedTarget | null => {
  const {scene, status} = useNearbyScene();
  const eyeHeightM = useStoreSelector(state => state.settings.eyeHeightM);
  const manualDistanceM = useStoreSelector(({ar}) =>
    ar.ranging === 'manual' ? ar.manualDistanceM : null,
  );

  const updateTarget = useCallback<OrientationReducer<Target>>(
    (sample, previousTarget) => {
      if (!fix) {
        return null;
      }
      const axes = getCameraAxes(sample);
      const aim = {
        ...fix,
        headingDeg: getHeadingDeg(axes),
        pitchDeg: getPitchDeg(axes),
        eyeHeightM,
        measuredDistanceM,
        manualDistanceM,
      };
      const nextTarget = selectTarget(scene, aim, previousTarget);
      const isViewKnown =
        status === 'ok' ||
        nextTarget.range.distanceM <= MAX_RANGE_WITHOUT_OWN_TILE_M;
      return isViewKnown ? nextTarget : selectTarget(null, aim, previousTarget);
    },
    [scene, status, fix, eyeHeightM, measuredDistanceM, manualDistanceM],
  );
  const target = useOrientationResult(
    orientation,
    updateTarget,
    isRenderedAlike,
  );
  const geocoding = useGeocodedAddress(
    target && !target.point ? target.position : null,
    target && target.range.distanceM > MAX_STEADY_RANGE_M
      ? DISTANT_TARGET_TOLERANCE_M
      : undefined,
  );

  const geocodedPoint = geocoding.status === 'ok' ? geocoding.point : null;
  const hasGeocoderFailed = geocoding.status === 'failed';

  return useMemo(() => {
    if (!target || !fix) {
      return null;
    }
    const geocodedNumber = geocodedPoint && getPlateText(geocodedPoint);
    return {
      ...target,
      address: geocodedPoint ?? target.point,
      alternatives: target.alternatives.filter(
        point => getPlateText(point) !== geocodedNumber,
      ),
      hasGeocoderFailed,
      isLowConfidence: isLowConfidence(target, fix.accuracyM),
    };
  }, [target, fix, geocodedPoint, hasGeocoderFailed]);
};
