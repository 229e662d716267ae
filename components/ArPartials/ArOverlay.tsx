import {useEffect, type RefObject} from 'react';
import type {SharedValue} from 'react-native-reanimated';
import {useServices} from '../../context/ServicesContext';
import {usePositionState} from '../../context/usePosition';
import type {Viewport} from '../../domain/geo/projection';
import type {Stage} from '../../domain/pipeline';
import type {Orientation} from '../../models/sensors';
import {useStoreSelector} from '../../redux/hooks/storeHooks';
import type {CameraHandle} from '../../services/interfaces/arCamera';
import {usePaidAction} from '../PaywallPartials/usePaidAction';
import PhotoComposer from './capture/PhotoComposer';
import ShutterFlash from './capture/ShutterFlash';
import {usePhotoCapture} from './capture/usePhotoCapture';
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
  measuredDistanceM,
  remainingSeconds,
  torch,
}: ArOverlayProps) => {
  const {haptics} = useServices();
  const runPaidAction = usePaidAction();
  const positionState = usePositionState();
  const isPrecise = useStoreSelector(
    state => state.permissions.location === 'granted',
  );
  const isSheetOpen = useStoreSelector(state => state.sheet.isOpen);
  // An approximate position or a disturbed compass would put numbers on the wrong houses.
  const fix =
    positionState.status === 'ok' && isPrecise && trackingStage.status === 'ok'
      ? positionState
      : null;

  const target = useTarget(orientation, fix, measuredDistanceM);
  const labels = useLabels(orientation, fix, viewport, target);
  const guidance = useGuidance(orientation, fix, viewport);
  const {openAddressDetail, openMemoSheet} = useArSheets(
    orientation,
    fix,
    viewport,
    target,
  );
  const {photo, isCapturing, savePhoto} = usePhotoCapture(
    camera,
    orientation,
    fix && fix.position,
    labels,
  );
  const address = target && target.address;

  const visibleTargetId = isSheetOpen ? undefined : target?.point?.id;
  useEffect(() => {
    if (visibleTargetId) {
      haptics.playTick();
    }
  }, [visibleTargetId, haptics]);

  return (
    <>
      <ArSurface onLongPress={openMemoSheet}>
        <Reticle
          onPress={address ? () => openAddressDetail(address) : undefined}
        />
        {fix && (
          <MarkerLayer
            orientation={orientation}
            position={fix.position}
            viewport={viewport}>
            <MemoMarkers position={fix.position} />
            <LabelMarkers labels={labels} onPress={openAddressDetail} />
            {guidance && (
              <DestinationMarker
                guidance={guidance}
                hasLabel={labels.some(label => label.variant === 'highlight')}
              />
            )}
          </MarkerLayer>
        )}
      </ArSurface>
      <ArPanels
        orientation={orientation}
        trackingStage={trackingStage}
        target={target}
        guidance={guidance}
        remainingSeconds={remainingSeconds}
        torch={torch}
        onAddressPress={openAddressDetail}
        onMemo={() =>
          openMemoSheet({x: viewport.width / 2, y: viewport.height / 2})
        }
        onCapture={() => runPaidAction(() => savePhoto(address))}
      />
      {photo && <PhotoComposer photo={photo} viewport={viewport} />}
      {isCapturing && <ShutterFlash />}
    </>
  );
};

export default ArOverlay;
