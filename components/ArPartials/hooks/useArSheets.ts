import type {SharedValue} from 'react-native-reanimated';
import {getCameraAxes} from '../../../domain/geo/orientation';
import {
  getScreenPointBearingDeg,
  type ScreenPoint,
  type Viewport,
} from '../../../domain/geo/projection';
import type {AddressPoint} from '../../../models/addressPoint';
import type {Orientation} from '../../../models/sensors';
import {useStoreDispatch} from '../../../redux/hooks/storeHooks';
import {openSheet} from '../../../redux/slices/sheetSlice';
import type {FilteredFix} from '../../../services/location/positionTracker';
import {useLatestCallback} from '../../../utils/useLatestCallback';
import {usePaidAction} from '../../PaywallPartials/usePaidAction';
import type {ResolvedTarget} from './useTarget';

/** Opens the sheets with the aim as it is at the press. The functions are stable. */
export const useArSheets = (
  orientation: SharedValue<Orientation | null>,
  fix: FilteredFix | null,
  viewport: Viewport,
  target: ResolvedTarget | null,
) => {
  const dispatch = useStoreDispatch();
  const runPaidAction = usePaidAction();

  const openAddressDetail = useLatestCallback((point: AddressPoint) => {
    const candidates = target
      ? [target.point ?? [], target.alternatives].flat()
      : [];
    const isTarget = point.id === target?.address?.id;
    const isCandidate = isTarget || candidates.some(({id}) => id === point.id);
    dispatch(
      openSheet({
        kind: 'addressDetail',
        address: point,
        addressPointId: point.source === 'reverse' ? undefined : point.id,
        aim: isTarget
          ? {range: target.range, matchDistanceM: target.matchDistanceM}
          : undefined,
        alternatives: isCandidate
          ? candidates.filter(({id}) => id !== point.id)
          : [],
        isOverCamera: true,
      }),
    );
  });

  const center = {x: viewport.width / 2, y: viewport.height / 2};
  const openMemoSheet = useLatestCallback(
    (screenPoint: ScreenPoint = center) => {
      const sample = orientation.get();
      if (fix && sample) {
        const headingDeg = getScreenPointBearingDeg(
          getCameraAxes(sample),
          viewport,
          screenPoint,
        );
        runPaidAction(() =>
          dispatch(openSheet({kind: 'memo', origin: fix.position, headingDeg})),
        );
      }
    },
  );

  return {openAddressDetail, openMemoSheet};
};
