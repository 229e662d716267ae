import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../context/useFontScale';
import {useDistanceFormatter} from '../../utils/useDistanceFormatter';
import AppText from '../Reusable/AppText';
import ValueSlider from '../Reusable/ValueSlider';

const MIN_DISTANCE_M = 2;
const MAX_DISTANCE_M = 50;

type MemoDistanceSliderProps = {
  distanceM: number;
  onChange(distanceM: number): void;
};

const MemoDistanceSlider = ({distanceM, onChange}: MemoDistanceSliderProps) => {
  const {t} = useTranslation();
  const formatDistance = useDistanceFormatter();
  const isLargeText = useIsLargeText();

  const renderLimit = (limitM: number) =>
    !isLargeText && (
      <AppText variant="caption" isMuted aria-hidden>
        {formatDistance(limitM)}
      </AppText>
    );

  return (
    <View>
      <View style={styles.labelRow} aria-hidden>
        <AppText>{t('saved.distanceAhead')}</AppText>
        <AppText variant="bodyStrong" isNumeric>
          {formatDistance(distanceM)}
        </AppText>
      </View>
      <View style={styles.sliderRow}>
        {renderLimit(MIN_DISTANCE_M)}
        <View style={styles.slider}>
          <ValueSlider
            label={t('saved.distanceAhead')}
            value={distanceM}
            valueText={formatDistance(distanceM)}
            min={MIN_DISTANCE_M}
            max={MAX_DISTANCE_M}
            step={1}
            onChange={onChange}
          />
        </View>
        {renderLimit(MAX_DISTANCE_M)}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  sliderRow: {flexDirection: 'row', alignItems: 'center', gap: 10},
  slider: {flex: 1},
});

export default MemoDistanceSlider;
