import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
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

  return (
    <View>
      <View style={styles.row} aria-hidden>
        <AppText>{t('saved.distanceAhead')}</AppText>
        <AppText variant="bodyStrong" isNumeric>
          {formatDistance(distanceM)}
        </AppText>
      </View>
      <ValueSlider
        label={t('saved.distanceAhead')}
        value={distanceM}
        valueText={formatDistance(distanceM)}
        min={MIN_DISTANCE_M}
        max={MAX_DISTANCE_M}
        step={1}
        onChange={onChange}
      />
      <View style={styles.row} aria-hidden>
        <AppText variant="caption" isMuted>
          {formatDistance(MIN_DISTANCE_M)}
        </AppText>
        <AppText variant="caption" isMuted>
          {formatDistance(MAX_DISTANCE_M)}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});

export default MemoDistanceSlider;
