import BookmarkIcon from 'lucide-static/icons/bookmark.svg';
import MemoIcon from 'lucide-static/icons/message-square-text.svg';
import {StyleSheet, View} from 'react-native';
import {brandColors} from '../../assets/colors/colors';
import AppText from '../Reusable/AppText';
import Icon from '../Reusable/Icon';
import {MARKER_SHADOW, MARKER_SHADOW_MARGIN} from './markerLayout';

const DIAMETER = 44;
const ICON_SIZE = 12;

type ClusterPinProps = {kind: 'bookmark' | 'memo' | 'item'; count: number};

/**
 * Round and with icons, so that the count is not read as a house number. Memos
 * point the opposite way to bookmarks, so that both show at one position.
 */
const ClusterPin = ({kind, count}: ClusterPinProps) => (
  <View
    testID="cluster-pin"
    style={[styles.pin, kind === 'memo' ? styles.memoPin : styles.bookmarkPin]}>
    <View style={styles.icons}>
      {kind !== 'memo' && (
        <Icon
          source={BookmarkIcon}
          size={ICON_SIZE}
          color={brandColors.onPlate}
        />
      )}
      {kind !== 'bookmark' && (
        <Icon source={MemoIcon} size={ICON_SIZE} color={brandColors.onPlate} />
      )}
    </View>
    <AppText
      variant="captionStrong"
      color={brandColors.onPlate}
      maxFontSizeMultiplier={1}
      style={styles.count}>
      {count}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  pin: {
    minWidth: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    margin: MARKER_SHADOW_MARGIN,
    paddingHorizontal: 6,
    borderRadius: DIAMETER / 2,
    borderWidth: 2,
    borderColor: brandColors.onPlate,
    boxShadow: MARKER_SHADOW,
  },
  bookmarkPin: {backgroundColor: brandColors.plate, borderBottomRightRadius: 3},
  memoPin: {backgroundColor: brandColors.memo, borderBottomLeftRadius: 3},
  icons: {flexDirection: 'row', marginTop: 2},
  count: {fontWeight: '800'},
});

export default ClusterPin;
