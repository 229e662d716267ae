import FailedIcon from 'lucide-static/icons/triangle-alert.svg';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {brandColors} from '../../../assets/colors/colors';
import {radii} from '../../../assets/tokens';
import {useIsLargeText} from '../../../context/useFontScale';
import {STAGE_NAMES, type Pipeline} from '../../../domain/pipeline';
import {useDistanceFormatter} from '../../../utils/useDistanceFormatter';
import AppText from '../../Reusable/AppText';
import Icon from '../../Reusable/Icon';

type StatusStripProps = {pipeline: Pipeline; accuracyM?: number};

/** Each status has its own shape as well as its colour: a ring, a dot or a triangle. */
const StatusStrip = ({pipeline, accuracyM}: StatusStripProps) => {
  const {t} = useTranslation();
  const formatDistance = useDistanceFormatter();
  const isLargeText = useIsLargeText();
  const failureColor =
    pipeline.failure === 'noData'
      ? brandColors.statusError
      : brandColors.statusWarning;

  return (
    <View style={styles.strip}>
      {STAGE_NAMES.map(name => {
        const {status} = pipeline.stages[name];
        const stage = t(`camera.stage.${name}`);
        return (
          <View
            key={name}
            accessible
            role="img"
            aria-label={t(`camera.stageStatus.${status}`, {stage})}
            style={styles.stage}>
            {status === 'failed' ? (
              <Icon
                source={FailedIcon}
                size={isLargeText ? 20 : 14}
                color={failureColor}
              />
            ) : (
              <View
                style={[
                  styles.dot,
                  styles[status],
                  isLargeText && styles.largeDot,
                ]}
              />
            )}
            {!isLargeText && <AppText variant="captionStrong">{stage}</AppText>}
          </View>
        );
      })}
      {accuracyM !== undefined && !isLargeText && (
        <AppText
          variant="caption"
          isMuted
          isNumeric
          style={styles.accuracy}
          accessibilityLabel={t('camera.banner.accuracyLabel', {
            distance: formatDistance(accuracyM),
          })}>
          {t('camera.banner.accuracy', {distance: formatDistance(accuracyM)})}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 11,
  },
  stage: {flexDirection: 'row', alignItems: 'center', gap: 5},
  dot: {width: 8, height: 8, borderRadius: radii.pill},
  largeDot: {width: 14, height: 14},
  ok: {backgroundColor: brandColors.statusOk},
  waiting: {borderWidth: 2, borderColor: brandColors.statusWaiting},
  accuracy: {marginLeft: 'auto'},
});

export default StatusStrip;
