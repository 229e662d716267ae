import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../assets/tokens';
import MemoBubble, {MEMO_BUBBLE_HEIGHT} from '../Reusable/MemoBubble';
import {MARKER_SHADOW, MARKER_SHADOW_MARGIN} from './markerLayout';

type MemoPinProps = {text: string};

const MemoPin = ({text}: MemoPinProps) => (
  <View style={styles.pin}>
    <View style={styles.shadow}>
      <MemoBubble text={text} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  pin: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'flex-end',
    padding: MARKER_SHADOW_MARGIN,
  },
  shadow: {
    borderRadius: MEMO_BUBBLE_HEIGHT / 2,
    borderBottomLeftRadius: 3,
    boxShadow: MARKER_SHADOW,
  },
});

export default MemoPin;
