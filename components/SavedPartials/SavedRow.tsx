import {useNavigation} from '@react-navigation/native';
import {memo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {radii, SCREEN_MARGIN} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';
import {isBookmark, type SavedItem} from '../../models/savedItem';
import Card from '../Reusable/Card';
import Touchable from '../Reusable/Touchable';
import SavedRowContent from './SavedRowContent';
import SwipeDeleteBackground from './SwipeDeleteBackground';
import {useDeleteItem} from './useDeleteItem';

/** In dp. A shorter swipe springs back. */
const DELETE_SWIPE_THRESHOLD = 140;

/** Critically damped: the library's default takes most of a second to settle. */
const SPRING_CONFIG = {mass: 1, stiffness: 1600, damping: 80};

type SavedRowProps = {item: SavedItem};

const SavedRow = ({item}: SavedRowProps) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const deleteItem = useDeleteItem();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  const deleteRow = async () => {
    const isDeleted = await deleteItem(item);
    if (!isDeleted) {
      swipeable.current?.close();
    }
  };

  const openEditor = () => {
    // A mouse drag ends with a click.
    if (isSwiping) {
      return;
    }
    Keyboard.dismiss();
    if (isBookmark(item)) {
      navigation.navigate('BookmarkEditor', {bookmarkId: item.id});
    } else {
      navigation.navigate('MemoEditor', {memoId: item.id});
    }
  };

  return (
    <Card style={styles.card}>
      <Swipeable
        ref={swipeable}
        rightThreshold={DELETE_SWIPE_THRESHOLD}
        overshootRight={false}
        animationOptions={SPRING_CONFIG}
        containerStyle={styles.rounded}
        childrenContainerStyle={[
          styles.rounded,
          {backgroundColor: colors.surface},
        ]}
        renderRightActions={() => (
          <SwipeDeleteBackground isVisible={isSwiping} />
        )}
        onSwipeableOpenStartDrag={() => setIsSwiping(true)}
        onSwipeableClose={() => setIsSwiping(false)}
        onSwipeableOpen={deleteRow}>
        <Touchable
          accessibilityActions={[{name: 'delete', label: t('common.delete')}]}
          onAccessibilityAction={({nativeEvent}) => {
            if (nativeEvent.actionName === 'delete') {
              deleteRow();
            }
          }}
          onPress={openEditor}>
          <SavedRowContent item={item} />
        </Touchable>
      </Swipeable>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {marginHorizontal: SCREEN_MARGIN, marginTop: 10},
  rounded: {borderRadius: radii.card},
});

export default memo(SavedRow);
