import type {RefObject} from 'react';
import type {SharedValue} from 'react-native-reanimated';
import {usePositionState} from '../../context/usePosition';
import type {Viewport} from '../../domain/geo/projection';
import type {Stage} from '../../domain/pipeline';
import type {Orientation} from '../../models/sensors';
import {useStoreSelector} from '../../redux/hooks/storeHooks';
import type {CameraHandle} from '../../services/interfaces/arCamera';
import {useLatestCallback} from '../../utils/useLatestCallback';
import {usePaidAction} from '../PaywallPartials/usePaidAction';
import PhotoComposer from './capture/PhotoComposer';
import ShutterFlash from './capture/ShutterFlash';
import {usePhotoCapture} from './capture/usePhotoCapture';
import {useArFeedback} from './hooks/useArFeedback';
import {useArSheets} from './hooks/useArSheets';
import {useGuidance} from './hooks/useGuidance';
import {useLabels} from './hooks/useLabels';
import {useTarget} from './hooks/useTarget';
import DestinationMarker from './markers/DestinationMarker';
import LabelMarkers from './markers/LabelMarkers';
import MarkerLayer from './markers/MarkerLayer';
import MemoMarkers from './markers/MemoMarkers';
import ArPanels, {type Torch} from './panels/ArPanels';
import ArSurface from './panels/ArSurface';
import Reticle from './panels/Reticle';

type ArOverlayProps = {
  camera: RefObject<CameraHandle | null>;
  orientation: SharedValue<Orientation | null>;
  viewport: Viewport;
  trackingStage: Stage;
  isCompassReliable: boolean;
  /** Draws nothing, but still signals the arrival. */
  isPaused: boolean;
  measuredDistanceM: number | null;
  /** Null with full access. */
  remainingSeconds: number | null;
  /** Null when the camera has none. */
  torch: Torch | null;
};

/** Everything that is drawn over the camera's picture. */
const ArOverlay = ({
  camera,
  orientation,
  viewport,
  trackingStage,
  isCompassReliable,
  isPaused,
  measuredDistanceM,
  remainingSeconds,
  torch,
}: ArOverlayProps) => {
  const runPaidAction = usePaidAction();
  const positionState = usePositionState();
  const isPrecise = useStoreSelector(
    state => state.permissions.location === 'granted',
  );
  const fix = positionState.status === 'ok' && isPrecise ? positionState : null;
  // A disturbed compass would put numbers on the wrong houses.
  const trackedFix = trackingStage.status === 'ok' && !isPaused ? fix : null;

  const target = useTarget(orientation, trackedFix, measuredDistanceM);
  const targetId = target?.point?.id;
  const address = target && target.address;
  const guidance = useGuidance({
    orientation,
    isCompassReliable,
    fix,
    viewport,
    targetId,
  });
  const labels = useLabels(orientation, trackedFix, viewport, target, guidance);
  useArFeedback(targetId, guidance);

  const {openAddressDetail, openMemoSheet} = useArSheets(
    orientation,
    trackedFix,
    viewport,
    target,
  );
  const {photo, isCapturing, savePhoto} = usePhotoCapture(
    camera,
    orientation,
    trackedFix && trackedFix.position,
    labels,
  );
  const openTargetDetail = useLatestCallback(
    () => address && openAddressDetail(address),
  );
  const capturePhoto = useLatestCallback(() =>
    runPaidAction(() => savePhoto(address)),
  );

  if (isPaused) {
    return null;
  }
  return (
    <>
      <ArSurface onLongPress={openMemoSheet}>
        {trackedFix && (
          <MarkerLayer
            orientation={orientation}
            position={trackedFix.position}
            viewport={viewport}>
            <MemoMarkers position={trackedFix.position} />
            <Reticle disabled={!address} onPress={openTargetDetail} />
            <LabelMarkers labels={labels} onPress={openAddressDetail} />
            {guidance && (
              <DestinationMarker
                guidance={guidance}
                hasLabel={labels.some(label => label.variant === 'highlight')}
              />
            )}
          </MarkerLayer>
        )}
        {!fix && trackingStage.status === 'ok' && (
          <Reticle disabled onPress={openTargetDetail} />
        )}
      </ArSurface>
      <ArPanels
        orientation={orientation}
        position={fix && fix.position}
        trackingStage={trackingStage}
        target={target}
        guidance={guidance}
        remainingSeconds={remainingSeconds}
        torch={torch}
        onAddressPress={openAddressDetail}
        onMemo={openMemoSheet}
        onCapture={capturePhoto}
      />
      {photo && <PhotoComposer photo={photo} viewport={viewport} />}
      {isCapturing && <ShutterFlash />}
    </>
  );
};

export default ArOverlay;
