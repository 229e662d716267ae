import UncertainIcon from 'lucide-static/icons/circle-question-mark.svg';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../../assets/tokens';
import {
  getAddressTitle,
  getPlateText,
} from '../../../domain/address/addressText';
import type {AddressPoint} from '../../../models/addressPoint';
import AppText from '../../Reusable/AppText';
import Icon from '../../Reusable/Icon';
import NumberPlate from '../../Reusable/NumberPlate';
import Touchable from '../../Reusable/Touchable';

type AlternativePlatesProps = {
  points: AddressPoint[];
  /** False shows an icon in place of "Could also be". */
  hasCaption: boolean;
  plateHeight: number;
  onPress(point: AddressPoint): void;
};

const AlternativePlates = ({
  points,
  hasCaption,
  plateHeight,
  onPress,
}: AlternativePlatesProps) => {
  const {t} = useTranslation();
  const caption = t('camera.target.couldAlsoBe');

  return (
    <View style={[styles.row, hasCaption && styles.wrapping]}>
      <View accessible role="img" aria-label={caption} style={styles.caption}>
        {hasCaption ? (
          <AppText variant="small">{caption}</AppText>
        ) : (
          <Icon source={UncertainIcon} size={plateHeight * 0.6} />
        )}
      </View>
      <View style={styles.row}>
        {points.map(point => (
          <Touchable
            key={point.id}
            accessibilityLabel={getAddressTitle(point)}
            onPress={() => onPress(point)}
            style={styles.button}>
            <NumberPlate text={getPlateText(point)} height={plateHeight} />
          </Touchable>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', columnGap: 3},
  wrapping: {flexWrap: 'wrap'},
  caption: {marginRight: 4, marginVertical: 4},
  button: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default AlternativePlates;
