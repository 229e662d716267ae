import ChevronIcon from 'lucide-static/icons/chevron-right.svg';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDistanceFormatter} from '../../../utils/useDistanceFormatter';
import AppText from '../../Reusable/AppText';
import Icon from '../../Reusable/Icon';
import type {ResolvedTarget} from '../hooks/useTarget';
import {getTargetTitle} from './getTargetTitle';
import LowConfidenceBadge from './LowConfidenceBadge';
import RangeBadge from './RangeBadge';

type TargetSummaryProps = {target: ResolvedTarget; isCompact: boolean};

const TargetSummary = ({target, isCompact}: TargetSummaryProps) => {
  const {t} = useTranslation();
  const formatDistance = useDistanceFormatter();
  const {address, range, hasGeocoderFailed, isLowConfidence} = target;
  const isPending = !address && !hasGeocoderFailed;

  return (
    <View style={[styles.summary, isCompact && styles.compact]}>
      <View style={styles.lines}>
        <AppText
          variant={address && !isCompact ? 'title' : 'heading'}
          isMuted={isPending}>
          {getTargetTitle(t, target)}
        </AppText>
        <View style={styles.details}>
          <AppText variant="bodyStrong" isNumeric>
            {formatDistance(range.distanceM)}
          </AppText>
          <RangeBadge method={range.method} />
          {isLowConfidence && !isPending && (
            <LowConfidenceBadge hasCaption={!isCompact} />
          )}
        </View>
      </View>
      {address && <Icon source={ChevronIcon} />}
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
});

export default TargetSummary;
