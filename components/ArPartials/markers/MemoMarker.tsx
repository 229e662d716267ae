import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../../assets/tokens';
import type {MarkerAnchor} from '../../../domain/geo/markerPlacement';
import MemoBubble, {MEMO_BUBBLE_MAX_WIDTH} from '../../Reusable/MemoBubble';
import Touchable from '../../Reusable/Touchable';
import WorldMarker from './WorldMarker';

export const MEMO_MARKER_SIZE = {
  width: MEMO_BUBBLE_MAX_WIDTH,
  height: MIN_TOUCH_SIZE,
};

type MemoMarkerProps = {anchor: MarkerAnchor; text: string; onPress?(): void};

const MemoMarker = ({anchor, text, onPress}: MemoMarkerProps) => {
  const {t} = useTranslation();

  return (
    <WorldMarker {...anchor} {...MEMO_MARKER_SIZE}>
      {onPress ? (
        <Touchable
          accessibilityLabel={t('camera.label.memo', {text})}
          onPress={onPress}
          style={styles.box}>
          <MemoBubble text={text} />
        </Touchable>
      ) : (
        <View style={styles.box}>
          <MemoBubble text={text} />
        </View>
      )}
    </WorldMarker>
  );
};

const styles = StyleSheet.create({
  box: {height: MEMO_MARKER_SIZE.height, justifyContent: 'center'},
});

export default MemoMarker;
