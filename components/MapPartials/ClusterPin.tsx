import BookmarkIcon from 'lucide-static/icons/bookmark.svg';
import MemoIcon from 'lucide-static/icons/messages-square.svg';
import {StyleSheet, View} from 'react-native';
import {brandColors} from '../../assets/colors/colors';
import AppText from '../Reusable/AppText';
import Icon from '../Reusable/Icon';
import {MARKER_SHADOW, MARKER_SHADOW_MARGIN} from './markerLayout';

const DIAMETER = 44;

const APPEARANCES = {
  bookmark: {
    icon: BookmarkIcon,
    style: {backgroundColor: brandColors.plate, borderBottomRightRadius: 3},
  },
  memo: {
    icon: MemoIcon,
    style: {backgroundColor: brandColors.memo, borderBottomLeftRadius: 3},
  },
};

type ClusterPinProps = {kind: keyof typeof APPEARANCES; count: number};

/**
 * Round and with an icon, so that the count is not read as a house number. The
 * two kinds point in opposite directions, so neither hides the other.
 */
const ClusterPin = ({kind, count}: ClusterPinProps) => (
  <View style={[styles.pin, APPEARANCES[kind].style]}>
    <Icon
      source={APPEARANCES[kind].icon}
      size={13}
      color={brandColors.onPlate}
    />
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
  count: {fontWeight: '800'},
});

export default ClusterPin;
