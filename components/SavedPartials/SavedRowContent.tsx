import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../context/useFontScale';
import {getAddressTitle} from '../../domain/address/addressText';
import {isBookmark, type SavedItem} from '../../models/savedItem';
import AppText from '../Reusable/AppText';
import DistanceText from './DistanceText';
import ItemBadge from './ItemBadge';
import {useSavedDateFormatter} from './useSavedDateFormatter';

type SavedRowContentProps = {item: SavedItem};

const SavedRowContent = ({item}: SavedRowContentProps) => {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const formatSavedDate = useSavedDateFormatter();
  const title = isBookmark(item) ? getAddressTitle(item) : item.text;
  const detail = isBookmark(item)
    ? item.note
    : item.nearAddress && t('saved.near', {address: item.nearAddress});

  return (
    <View style={[styles.content, !isLargeText && styles.row]}>
      <ItemBadge item={item} />
      <View style={isLargeText ? styles.stackedTexts : styles.texts}>
        <AppText variant="heading" numberOfLines={isLargeText ? 4 : 2}>
          {title}
        </AppText>
        <AppText variant="small" isMuted numberOfLines={isLargeText ? 3 : 1}>
          {detail || formatSavedDate(item.createdAt)}
        </AppText>
      </View>
      <DistanceText to={item} />
    </View>
  );
};

const styles = StyleSheet.create({
  content: {
    alignItems: 'flex-start',
    rowGap: 6,
    columnGap: 10,
    padding: 14,
    paddingLeft: 12,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  texts: {flex: 1},
  stackedTexts: {alignSelf: 'stretch'},
});

export default SavedRowContent;
