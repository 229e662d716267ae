import MemoIcon from 'lucide-static/icons/message-square-text.svg';
import {StyleSheet, View} from 'react-native';
import {brandColors} from '../../assets/colors/colors';
import {isBookmark, type SavedItem} from '../../models/savedItem';
import AddressPlate from '../AddressDetailPartials/AddressPlate';
import Icon from '../Reusable/Icon';

const BADGE_HEIGHT = 44;

/** Fits three digits, and aligns the titles of all rows. */
const PLATE_COLUMN_WIDTH = 68;

type ItemBadgeProps = {item: SavedItem};

/** A bookmark's number plate, or a memo's green bubble. */
const ItemBadge = ({item}: ItemBadgeProps) =>
  isBookmark(item) ? (
    <View style={styles.plateColumn}>
      <AddressPlate
        address={item}
        height={BADGE_HEIGHT}
        maxWidth={PLATE_COLUMN_WIDTH}
      />
    </View>
  ) : (
    <View style={styles.bubble}>
      <Icon source={MemoIcon} color={brandColors.onMemo} />
    </View>
  );

const styles = StyleSheet.create({
  plateColumn: {width: PLATE_COLUMN_WIDTH, alignItems: 'center'},
  bubble: {
    width: BADGE_HEIGHT,
    height: BADGE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE_HEIGHT / 2,
    borderBottomLeftRadius: 4,
    backgroundColor: brandColors.memo,
  },
});

export default ItemBadge;
