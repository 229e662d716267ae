import LocationIcon from 'lucide-static/icons/navigation.svg';
import LocationOffIcon from 'lucide-static/icons/navigation-off.svg';
import SearchIcon from 'lucide-static/icons/search.svg';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {cameraColors} from '../../../assets/colors/colors';
import {radii} from '../../../assets/tokens';
import {useIsLargeText} from '../../../context/useFontScale';
import {usePositionState} from '../../../context/usePosition';
import {getAddressTitle} from '../../../domain/address/addressText';
import {resolvePipeline, type Stage} from '../../../domain/pipeline';
import {useStoreSelector} from '../../../redux/hooks/storeHooks';
import {useDistanceFormatter} from '../../../utils/useDistanceFormatter';
import {useLocationProblem} from '../../PermissionPartials/useLocationProblem';
import AppText from '../../Reusable/AppText';
import Icon from '../../Reusable/Icon';
import IconButton from '../../Reusable/IconButton';
import {useLocationSummary} from '../hooks/useLocationSummary';
import FailureMessage from './FailureMessage';
import Panel from './Panel';
import StatusStrip from './StatusStrip';

type BannerProps = {trackingStage: Stage; isCompact: boolean; onFind(): void};

const Banner = ({trackingStage, isCompact, onFind}: BannerProps) => {
  const {t} = useTranslation();
  const formatDistance = useDistanceFormatter();
  const isLargeText = useIsLargeText();
  const radiusM = useStoreSelector(state => state.settings.radiusM);
  const locationProblem = useLocationProblem();
  const positionState = usePositionState();
  const fix =
    positionState.status === 'ok' && !locationProblem ? positionState : null;
  const {address, isAddressUnavailable, dataStage, labelsStage} =
    useLocationSummary(fix && fix.position);

  const gpsStage: Stage =
    locationProblem || positionState.status === 'failed'
      ? {status: 'failed', reason: 'noFix'}
      : positionState;
  const pipeline = resolvePipeline({
    gps: gpsStage,
    tracking: trackingStage,
    data: dataStage,
    labels: labelsStage,
  });

  const titleVariant = isCompact ? 'smallStrong' : 'heading';
  const getTitle = () => {
    if (locationProblem) {
      return t(
        locationProblem.kind === 'approximate'
          ? 'camera.banner.approximate'
          : 'camera.banner.locationOff',
      );
    }
    if (!fix) {
      return t('camera.banner.locating');
    }
    if (address) {
      const title = getAddressTitle(address);
      return isLargeText ? title : t('camera.banner.near', {address: title});
    }
    return t(
      isAddressUnavailable
        ? 'camera.target.unavailable'
        : 'camera.banner.loading',
    );
  };

  return (
    <Panel contentStyle={styles.content}>
      <View style={styles.titleRow}>
        {!isLargeText && (
          <Icon
            source={locationProblem ? LocationOffIcon : LocationIcon}
            size={18}
            color={cameraColors.accent}
          />
        )}
        <AppText
          role="heading"
          variant={isLargeText ? 'captionStrong' : titleVariant}
          numberOfLines={isLargeText && address ? 1 : undefined}
          // The house number is at either end, depending on the country.
          ellipsizeMode="middle"
          style={styles.title}>
          {getTitle()}
        </AppText>
        <IconButton
          icon={SearchIcon}
          label={t('camera.banner.find')}
          backgroundColor={cameraColors.accentTint}
          style={styles.findButton}
          onPress={onFind}
        />
      </View>
      <StatusStrip pipeline={pipeline} accuracyM={fix?.accuracyM} />
      {pipeline.failure && (
        <FailureMessage
          message={
            locationProblem?.message ??
            t(`camera.failure.${pipeline.failure}`, {
              distance: formatDistance(radiusM),
            })
          }
          action={locationProblem}
        />
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: 14, paddingTop: 8, paddingBottom: 10, gap: 2},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: 10},
  title: {flex: 1},
  findButton: {borderRadius: radii.button, marginRight: -6},
});

export default memo(Banner);
