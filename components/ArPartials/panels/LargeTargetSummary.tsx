import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getPlateText} from '../../../domain/address/addressText';
import {useDistanceFormatter} from '../../../utils/useDistanceFormatter';
import AppText from '../../Reusable/AppText';
import NumberPlate from '../../Reusable/NumberPlate';
import type {ResolvedTarget} from '../hooks/useTarget';
import {getTargetTitle} from './getTargetTitle';
import LowConfidenceBadge from './LowConfidenceBadge';
import RangeBadge from './RangeBadge';

type LargeTargetSummaryProps = {target: ResolvedTarget; hasTitle: boolean};

/** TargetSummary for large text. The plate keeps the number, which a truncated title can lose. */
const LargeTargetSummary = ({target, hasTitle}: LargeTargetSummaryProps) => {
  const {t} = useTranslation();
  const formatDistance = useDistanceFormatter();
  const {address, range, isLowConfidence} = target;
  const title = getTargetTitle(t, target);

  if (!address) {
    return (
      <AppText variant="captionStrong" style={styles.summary}>
        {title}
      </AppText>
    );
  }
  return (
    <View style={styles.summary}>
      <View style={styles.details}>
        <NumberPlate
          text={getPlateText(address)}
          height={50}
          variant={isLowConfidence ? 'lowConfidence' : 'target'}
        />
        <AppText variant="captionStrong" isNumeric>
          {formatDistance(range.distanceM)}
        </AppText>
        <RangeBadge method={range.method} />
        {isLowConfidence && <LowConfidenceBadge hasCaption={false} />}
      </View>
      {hasTitle && (
        <AppText variant="captionStrong" numberOfLines={1}>
          {title}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {paddingVertical: 5},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
});

export default LargeTargetSummary;
