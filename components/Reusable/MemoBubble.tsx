import MemoIcon from 'lucide-static/icons/message-square-text.svg';
import {StyleSheet, View} from 'react-native';
import {brandColors} from '../../assets/colors/colors';
import AppText from './AppText';
import Icon from './Icon';

export const MEMO_BUBBLE_HEIGHT = 34;
export const MEMO_BUBBLE_MAX_WIDTH = 170;

type MemoBubbleProps = {text: string};

/** The bottom left corner points at the memo's position. */
const MemoBubble = ({text}: MemoBubbleProps) => (
  <View testID="memo-bubble" style={styles.bubble}>
    <Icon source={MemoIcon} size={16} color={brandColors.onMemo} />
    {text !== '' && (
      <AppText
        variant="smallStrong"
        color={brandColors.onMemo}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}>
        {text}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: MEMO_BUBBLE_HEIGHT,
    maxWidth: MEMO_BUBBLE_MAX_WIDTH,
    paddingHorizontal: 10,
    borderRadius: MEMO_BUBBLE_HEIGHT / 2,
    borderBottomLeftRadius: 3,
    borderWidth: 2,
    borderColor: brandColors.onMemo,
    backgroundColor: brandColors.memo,
  },
});

export default MemoBubble;
