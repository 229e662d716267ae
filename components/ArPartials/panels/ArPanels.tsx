import TorchIcon from 'lucide-static/icons/flashlight.svg';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';
import {cameraColors} from '../../../assets/colors/colors';
import {MIN_TOUCH_SIZE} from '../../../assets/tokens';
import {getCameraAxes, getFacingDeg} from '../../../domain/geo/orientation';
import type {Stage} from '../../../domain/pipeline';
import type {AddressPoint} from '../../../models/addressPoint';
import type {Coordinates} from '../../../models/coordinates';
import type {Orientation} from '../../../models/sensors';
import {
  useStoreDispatch,
  useStoreSelector,
} from '../../../redux/hooks/storeHooks';
import {selectBookmarkForAddress} from '../../../redux/slices/bookmarksSlice';
import {openSheet} from '../../../redux/slices/sheetSlice';
import {useLatestCallback} from '../../../utils/useLatestCallback';
import {useBookmarkAction} from '../../AddressDetailPartials/useBookmarkAction';
import MiniMap from '../../MapPartials/MiniMap';
import CountdownPill from '../../PaywallPartials/CountdownPill';
import type {Guidance} from '../hooks/useGuidance';
import type {ResolvedTarget} from '../hooks/useTarget';
import ActionBar from './ActionBar';
import Banner from './Banner';
import GuidanceCard from './GuidanceCard';
import PanelLayout from './PanelLayout';
import RangeControl from './RangeControl';
import TargetCard from './TargetCard';
import ToggleButton from './ToggleButton';
import {usePanelSpace} from './usePanelSpace';

export type Torch = {isOn: boolean; onToggle(): void};

type ArPanelsProps = {
  orientation: SharedValue<Orientation | null>;
  position: Coordinates | null;
  trackingStage: Stage;
  target: ResolvedTarget | null;
  guidance: Guidance | null;
  remainingSeconds: number | null;
  torch: Torch | null;
  onAddressPress(point: AddressPoint): void;
  onMemo(): void;
  onCapture(): void;
};

const ArPanels = ({
  orientation,
  position,
  trackingStage,
  target,
  guidance,
  remainingSeconds,
  torch,
  onAddressPress,
  onMemo,
  onCapture,
}: ArPanelsProps) => {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const bookmarkAddress = useBookmarkAction();
  const {isCompact, isLargeText, isShortWindow, isNarrowWindow} =
    usePanelSpace();
  const {miniMapPos, miniMapSize} = useStoreSelector(state => state.settings);
  const address = target?.address;
  const addressPointId = target?.point?.id;
  const bookmark = useStoreSelector(
    state =>
      address && selectBookmarkForAddress(state, address, addressPointId),
  );
  const hasNotice = guidance !== null || remainingSeconds !== null;
  const isMiniMapHidden = hasNotice && (isNarrowWindow || isLargeText);
  // Without a target the banner must stay, because it gives the cause.
  const isBannerHidden = target && guidance && (isShortWindow || isLargeText);

  const bookmarkTarget = useLatestCallback(
    () => address && bookmarkAddress(address, addressPointId),
  );
  const openFindSheet = useLatestCallback(() => {
    const sample = trackingStage.status === 'ok' ? orientation.get() : null;
    dispatch(
      openSheet({
        kind: 'find',
        headingDeg: sample && getFacingDeg(getCameraAxes(sample)),
      }),
    );
  });

  return (
    <PanelLayout
      isCompact={isCompact}
      banner={
        !isBannerHidden && (
          <Banner
            trackingStage={trackingStage}
            isCompact={isCompact}
            onFind={openFindSheet}
          />
        )
      }
      notices={
        <>
          {guidance && (
            <GuidanceCard
              guidance={guidance}
              isCompact={isCompact || miniMapSize === 'L'}
            />
          )}
          {remainingSeconds !== null && (
            <CountdownPill remainingSeconds={remainingSeconds} />
          )}
        </>
      }
      targetCard={
        target && (
          <TargetCard
            target={target}
            note={bookmark?.note}
            isCompact={isCompact || miniMapPos.y === 1}
            onAddressPress={onAddressPress}
          />
        )
      }
      controls={
        <>
          <View style={styles.rangeRow}>
            <RangeControl
              targetDistanceM={target?.range.distanceM}
              isCompact={isCompact}
            />
            {torch && (
              <ToggleButton
                label={t('camera.controls.torch')}
                icon={TorchIcon}
                isOn={torch.isOn}
                offColor={cameraColors.surface}
                size={isCompact ? MIN_TOUCH_SIZE : 52}
                onPress={torch.onToggle}
              />
            )}
          </View>
          <ActionBar
            isBookmarked={Boolean(bookmark)}
            isCompact={isCompact}
            onMemo={target ? onMemo : undefined}
            onCapture={target ? onCapture : undefined}
            onBookmark={address ? bookmarkTarget : undefined}
          />
        </>
      }
      miniMap={
        position &&
        !isMiniMapHidden && (
          <MiniMap position={position} orientation={orientation} />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  rangeRow: {flexDirection: 'row', alignItems: 'center', gap: 8},
});

export default memo(ArPanels);
