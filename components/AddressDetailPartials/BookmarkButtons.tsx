import BookmarkedIcon from 'lucide-static/icons/bookmark-check.svg';
import BookmarkIcon from 'lucide-static/icons/bookmark.svg';
import NoteIcon from 'lucide-static/icons/pencil-line.svg';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../context/useFontScale';
import type {Address} from '../../models/addressPoint';
import Button from '../Reusable/Button';
import {useBookmarkAction, useNoteAction} from './useBookmarkAction';

type BookmarkButtonsProps = {
  address: Address;
  addressPointId?: string;
  isBookmarked: boolean;
};

const BookmarkButtons = ({
  address,
  addressPointId,
  isBookmarked,
}: BookmarkButtonsProps) => {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const bookmarkAddress = useBookmarkAction();
  const editNote = useNoteAction();

  return (
    <View style={[styles.buttons, !isLargeText && styles.row]}>
      <Button
        label={isBookmarked ? t('address.bookmarked') : t('address.bookmark')}
        icon={isBookmarked ? BookmarkedIcon : BookmarkIcon}
        variant={isBookmarked ? 'secondary' : 'primary'}
        onPress={() => bookmarkAddress(address, addressPointId)}
        style={styles.bookmarkButton}
      />
      <Button
        label={t('address.note')}
        icon={NoteIcon}
        variant={isBookmarked ? 'primary' : 'secondary'}
        onPress={() => editNote(address, addressPointId)}
        style={!isLargeText && styles.noteButton}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: {gap: 10},
  row: {flexDirection: 'row', flexWrap: 'wrap'},
  // Half of the row, or more for a long label.
  bookmarkButton: {minWidth: '48.5%'},
  noteButton: {flexGrow: 1},
});

export default BookmarkButtons;
