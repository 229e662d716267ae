import ChevronIcon from 'lucide-static/icons/chevron-right.svg';
import WarningIcon from 'lucide-static/icons/triangle-alert.svg';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {cameraColors} from '../../../assets/colors/colors';
import {useIsLargeText} from '../../../context/useFontScale';
import {getAddressTitle} from '../../../domain/address/addressText';
import {useDistanceFormatter} from '../../../utils/useDistanceFormatter';
import AppText from '../../Reusable/AppText';
import Icon from '../../Reusable/Icon';
import type {ResolvedTarget} from '../hooks/useTarget';
import RangeBadge from './RangeBadge';

type TargetSummaryProps = {target: ResolvedTarget; isCompact: boolean};

const TargetSummary = ({
  target: {address, range, hasGeocoderFailed, isLowConfidence},
  isCompact,
}: TargetSummaryProps) => {
  const {t} = useTranslation();
  const formatDistance = useDistanceFormatter();
  const isLargeText = useIsLargeText();
  const isPending = !address && !hasGeocoderFailed;
  const titleVariant = address && !isCompact ? 'title' : 'heading';

  return (
    <View style={[styles.summary, isCompact && styles.compact]}>
      <View style={styles.lines}>
        <AppText
          variant={isLargeText ? 'captionStrong' : titleVariant}
          isMuted={isPending}
          numberOfLines={isLargeText && address ? 1 : 3}>
          {address
            ? getAddressTitle(address)
            : t(
                isPending
                  ? 'camera.target.lookingUp'
                  : 'camera.target.unavailable',
              )}
        </AppText>
        <View style={styles.details}>
          <AppText
            variant={isLargeText ? 'captionStrong' : 'bodyStrong'}
            isNumeric>
            {formatDistance(range.distanceM)}
          </AppText>
          <RangeBadge method={range.method} />
        </View>
        {isLowConfidence && !isPending && (
          <View style={styles.warning}>
            <Icon source={WarningIcon} size={14} color={cameraColors.warning} />
            <AppText variant="captionStrong" color={cameraColors.warning}>
              {t('camera.target.lowConfidence')}
            </AppText>
          </View>
        )}
      </View>
      {address && !isLargeText && <Icon source={ChevronIcon} />}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    paddingVertical: 10,
  },
  compact: {paddingVertical: 5},
  lines: {flexShrink: 1, gap: 3},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  warning: {flexDirection: 'row', alignItems: 'center', gap: 5, marginTop: 2},
});

export default TargetSummary;
