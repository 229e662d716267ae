import DownloadIcon from 'lucide-static/icons/download.svg';
import ShowAllIcon from 'lucide-static/icons/map-pinned.svg';
import FollowingIcon from 'lucide-static/icons/locate-fixed.svg';
import NoLocationIcon from 'lucide-static/icons/locate-off.svg';
import LocateIcon from 'lucide-static/icons/locate.svg';
import MinusIcon from 'lucide-static/icons/minus.svg';
import PlusIcon from 'lucide-static/icons/plus.svg';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useIsLargeText} from '../../context/useFontScale';
import {getVisibleBounds} from '../../domain/map/mapCamera';
import {MAX_ZOOM, MIN_ZOOM, type MapSize} from '../../domain/map/worldCamera';
import {useStoreDispatch} from '../../redux/hooks/storeHooks';
import {openSheet} from '../../redux/slices/sheetSlice';
import AppText from '../Reusable/AppText';
import Divider from '../Reusable/Divider';
import Icon from '../Reusable/Icon';
import IconButton from '../Reusable/IconButton';
import Touchable from '../Reusable/Touchable';
import MapCard from './MapCard';
import type {MapCameraControl} from './useMapCamera';

const BUTTON_SIZE = 48;

type MapControlsProps = {
  control: MapCameraControl;
  size: MapSize;
  hasPosition: boolean;
};

const MapControls = ({control, size, hasPosition}: MapControlsProps) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const dispatch = useStoreDispatch();
  const {camera} = control;
  const buttonProps = {size: BUTTON_SIZE, color: colors.accent};
  const locateIcon = control.isFollowing ? FollowingIcon : LocateIcon;

  const saveArea = () =>
    dispatch(
      openSheet({kind: 'areaDownload', bounds: getVisibleBounds(camera, size)}),
    );

  return (
    <View style={styles.row}>
      <MapCard style={[styles.pill, styles.shrinkable]}>
        <Touchable
          accessibilityLabel={t('map.saveArea')}
          onPress={saveArea}
          style={styles.saveButton}>
          <Icon source={DownloadIcon} size={20} color={colors.accent} />
          {!isLargeText && (
            <AppText variant="bodyStrong" color={colors.accent}>
              {t('map.saveArea')}
            </AppText>
          )}
        </Touchable>
      </MapCard>
      <View style={styles.column}>
        {control.hasItems && (
          <MapCard style={styles.pill}>
            <IconButton
              {...buttonProps}
              icon={ShowAllIcon}
              label={t('map.showAll')}
              onPress={control.showAllItems}
            />
          </MapCard>
        )}
        <MapCard style={styles.pill}>
          <IconButton
            {...buttonProps}
            icon={PlusIcon}
            label={t('map.zoomIn')}
            disabled={camera.zoom >= MAX_ZOOM}
            onPress={() => control.changeZoom(1)}
          />
          <Divider />
          <IconButton
            {...buttonProps}
            icon={MinusIcon}
            label={t('map.zoomOut')}
            disabled={camera.zoom <= MIN_ZOOM}
            onPress={() => control.changeZoom(-1)}
          />
        </MapCard>
        <MapCard style={styles.pill}>
          <IconButton
            {...buttonProps}
            icon={hasPosition ? locateIcon : NoLocationIcon}
            label={t('map.recenter')}
            disabled={!hasPosition}
            onPress={control.followUser}
          />
        </MapCard>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: 12,
    pointerEvents: 'box-none',
  },
  column: {gap: 10, pointerEvents: 'box-none'},
  pill: {borderRadius: BUTTON_SIZE / 2 + 1},
  shrinkable: {flexShrink: 1},
  saveButton: {
    minHeight: BUTTON_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 2,
  },
});

export default MapControls;
