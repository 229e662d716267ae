import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CAMERA_MARGIN} from '../../../assets/tokens';
import {useIsLargeText} from '../../../context/useFontScale';
import {useStoreSelector} from '../../../redux/hooks/storeHooks';
import {useToastClearance} from '../../../utils/toastClearance';
import {MINI_MAP_SIZES} from '../../MapPartials/miniMapSizes';
import {RETICLE_SIZE} from './Reticle';

type PanelLayoutProps = {
  isCompact: boolean;
  banner: ReactNode;
  /** Below the banner, beside the mini-map. */
  notices: ReactNode;
  targetCard: ReactNode;
  controls: ReactNode;
  miniMap: ReactNode;
};

/** Two halves that leave the reticle clear. The notices or the target card make room for the mini-map. */
const PanelLayout = ({
  isCompact,
  banner,
  notices,
  targetCard,
  controls,
  miniMap,
}: PanelLayoutProps) => {
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const {miniMapPos, miniMapSize} = useStoreSelector(state => state.settings);
  const isSheetOpen = useStoreSelector(state => state.sheet.isOpen);
  const [bannerHeight, setBannerHeight] = useState<number | null>(null);
  const [controlsHeight, setControlsHeight] = useState(0);

  const gap = isCompact ? 6 : CAMERA_MARGIN;
  const paddingTop = insets.top + 8;
  const miniMapMargin = miniMap ? MINI_MAP_SIZES[miniMapSize] + 8 : 0;
  const besideMiniMap =
    miniMapPos.x === 0
      ? {marginLeft: miniMapMargin}
      : {marginRight: miniMapMargin};
  // The compact layout has no room beside the target card, and keeps the mini-map in the upper half.
  const isMiniMapInUpperHalf = isCompact || miniMapPos.y === 0;
  // Without a target the controls are disabled, and a large failure message needs their room.
  const hasLowerHalf = !isLargeText || Boolean(targetCard);

  // A toast in large text does not fit above the controls.
  useToastClearance(isSheetOpen || isLargeText ? 0 : controlsHeight);

  return (
    <View
      // Otherwise a change of opacity unflattens it, which reattaches the native map.
      collapsable={false}
      style={[
        styles.layout,
        isSheetOpen && styles.hidden,
        hasLowerHalf && {gap: RETICLE_SIZE + (isCompact ? 0 : 2 * gap)},
      ]}>
      <View style={styles.half}>
        <View
          style={[styles.shrinking, {marginTop: paddingTop}]}
          onLayout={event => setBannerHeight(event.nativeEvent.layout.height)}>
          {banner}
        </View>
        <View
          style={[
            styles.shrinking,
            styles.notices,
            isMiniMapInUpperHalf && besideMiniMap,
            {marginTop: gap, gap},
          ]}>
          {notices}
        </View>
      </View>
      <View style={hasLowerHalf ? styles.half : styles.removed}>
        <View style={[styles.half, !isMiniMapInUpperHalf && besideMiniMap]}>
          {targetCard}
        </View>
        <View
          style={[styles.controls, {gap, paddingVertical: gap}]}
          onLayout={event =>
            setControlsHeight(event.nativeEvent.layout.height)
          }>
          {controls}
        </View>
      </View>
      {bannerHeight !== null && (
        <View
          style={[
            styles.miniMapArea,
            {top: paddingTop + bannerHeight + gap},
            isCompact ? styles.aboveEdgeArrow : {bottom: controlsHeight},
          ]}>
          {miniMap}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  layout: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: CAMERA_MARGIN,
    right: CAMERA_MARGIN,
    pointerEvents: 'box-none',
  },
  hidden: {opacity: 0},
  removed: {display: 'none'},
  half: {flex: 1, pointerEvents: 'box-none'},
  shrinking: {flexShrink: 1, pointerEvents: 'box-none'},
  notices: {alignItems: 'flex-start'},
  controls: {pointerEvents: 'box-none'},
  aboveEdgeArrow: {bottom: '50%', marginBottom: 24},
  miniMapArea: {
    position: 'absolute',
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
});

export default PanelLayout;
