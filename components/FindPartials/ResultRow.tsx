import ArrowIcon from 'lucide-static/icons/arrow-up.svg';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../context/useFontScale';
import {getAddressTitle, getPlateText} from '../../domain/address/addressText';
import {joinText} from '../../domain/address/joinText';
import {getRelativeDirection} from '../../domain/geo/direction';
import {getPlateMetrics} from '../../domain/labels/plateMetrics';
import type {Address} from '../../models/addressPoint';
import {useDistanceFormatter} from '../../utils/useDistanceFormatter';
import AppText from '../Reusable/AppText';
import IconBadge from '../Reusable/IconBadge';
import NumberPlate from '../Reusable/NumberPlate';
import Touchable from '../Reusable/Touchable';

const PLATE_HEIGHT = 38;
/** Fits five digits. A wider plate, such as a house name, indents only its own row. */
const MAX_PLATE_COLUMN_WIDTH = 88;

/** The width that aligns the titles of the rows for `addresses`. */
export const getPlateColumnWidth = (addresses: Address[]): number =>
  Math.max(
    0,
    ...addresses
      .map(
        address => getPlateMetrics(getPlateText(address), PLATE_HEIGHT).width,
      )
      .filter(width => width <= MAX_PLATE_COLUMN_WIDTH),
  );

type ResultRowProps = {
  address: Address;
  distanceM: number;
  bearingDeg: number;
  /** Null hides the direction. */
  facingDeg: number | null;
  plateColumnWidth: number;
  onPress(): void;
};

const ResultRow = ({
  address,
  distanceM,
  bearingDeg,
  facingDeg,
  plateColumnWidth,
  onPress,
}: ResultRowProps) => {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const distance = useDistanceFormatter()(distanceM);
  const title = getAddressTitle(address);
  const location =
    facingDeg === null
      ? distance
      : t('common.distanceAndDirection', {
          distance,
          direction: t(
            `common.direction.${getRelativeDirection(facingDeg, bearingDeg)}`,
          ),
        });
  const note = address.isApproximate ? t('find.approximate') : undefined;

  const plate = (
    <View style={{minWidth: plateColumnWidth}}>
      <NumberPlate
        text={getPlateText(address)}
        height={isLargeText ? 48 : PLATE_HEIGHT}
      />
    </View>
  );
  const description = (
    <View style={!isLargeText && styles.description}>
      <AppText variant="bodyStrong">{title}</AppText>
      <AppText variant="small" isMuted isNumeric>
        {location}
      </AppText>
      {note && (
        <AppText variant="caption" isMuted>
          {note}
        </AppText>
      )}
    </View>
  );
  const arrow = facingDeg !== null && (
    <View
      style={{
        transform: [{rotate: `${Math.round(bearingDeg - facingDeg)}deg`}],
      }}>
      <IconBadge icon={ArrowIcon} size={isLargeText ? 48 : 36} />
    </View>
  );

  return (
    <Touchable
      accessibilityLabel={joinText([title, location, note], ', ')}
      accessibilityHint={t('find.guideHint')}
      onPress={onPress}
      style={styles.container}>
      <View style={styles.row}>
        {plate}
        {!isLargeText && description}
        {arrow}
      </View>
      {isLargeText && description}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  container: {gap: 6, paddingVertical: 11},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
  },
  description: {flex: 1},
});

export default ResultRow;
