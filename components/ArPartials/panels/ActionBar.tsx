import BookmarkIcon from 'lucide-static/icons/bookmark.svg';
import BookmarkedIcon from 'lucide-static/icons/bookmark-check.svg';
import CameraIcon from 'lucide-static/icons/camera.svg';
import MemoIcon from 'lucide-static/icons/message-square-plus.svg';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {brandColors} from '../../../assets/colors/colors';
import {radii} from '../../../assets/tokens';
import Icon from '../../Reusable/Icon';
import Touchable from '../../Reusable/Touchable';
import CaptionedButton from './CaptionedButton';

/** An undefined handler disables its button. */
type ActionBarProps = {
  isBookmarked: boolean;
  isCompact: boolean;
  onMemo?(): void;
  onCapture?(): void;
  onBookmark?(): void;
};

const ActionBar = ({
  isBookmarked,
  isCompact,
  onMemo,
  onCapture,
  onBookmark,
}: ActionBarProps) => {
  const {t} = useTranslation();

  return (
    <View style={styles.bar}>
      <CaptionedButton
        icon={MemoIcon}
        label={t('camera.controls.memo')}
        hasCaption={!isCompact}
        onPress={onMemo}
      />
      <Touchable
        accessibilityLabel={t('camera.controls.capture')}
        disabled={!onCapture}
        onPress={() => onCapture?.()}
        style={[styles.shutter, isCompact && styles.compactShutter]}>
        <Icon source={CameraIcon} size={isCompact ? 26 : 32} />
      </Touchable>
      <CaptionedButton
        icon={isBookmarked ? BookmarkedIcon : BookmarkIcon}
        label={t('camera.controls.bookmark')}
        hasCaption={!isCompact}
        isHighlighted={isBookmarked}
        onPress={onBookmark}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    pointerEvents: 'box-none',
  },
  shutter: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: brandColors.onPlate,
    backgroundColor: brandColors.plate,
  },
  compactShutter: {width: 52, height: 52, borderWidth: 3},
});

export default memo(ActionBar);
