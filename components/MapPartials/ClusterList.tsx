import ChevronIcon from 'lucide-static/icons/chevron-right.svg';
import CloseIcon from 'lucide-static/icons/x.svg';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useIsLargeText} from '../../context/useFontScale';
import {getAddressTitle, getPlateText} from '../../domain/address/addressText';
import {isBookmark, type SavedItem} from '../../models/savedItem';
import AppText from '../Reusable/AppText';
import Divider from '../Reusable/Divider';
import Icon from '../Reusable/Icon';
import IconButton from '../Reusable/IconButton';
import MemoBubble from '../Reusable/MemoBubble';
import NumberPlate from '../Reusable/NumberPlate';
import Touchable from '../Reusable/Touchable';
import {getClusterTitle} from './itemMarkers';
import MapCard from './MapCard';

type ClusterListProps = {
  items: SavedItem[];
  onItemPress(item: SavedItem): void;
  onClose(): void;
};

/** The items of a cluster that no zoom level shows apart. */
const ClusterList = ({items, onItemPress, onClose}: ClusterListProps) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();

  const renderItem = ({item}: {item: SavedItem}) => {
    const title = isBookmark(item) ? getAddressTitle(item) : item.text;
    return (
      <Touchable
        accessibilityLabel={title}
        onPress={() => onItemPress(item)}
        style={styles.row}>
        <View>
          {isBookmark(item) ? (
            <NumberPlate text={getPlateText(item)} height={34} />
          ) : (
            <MemoBubble text="" />
          )}
        </View>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <Icon source={ChevronIcon} size={20} color={colors.textMuted} />
      </Touchable>
    );
  };

  return (
    <MapCard style={[styles.card, !isLargeText && styles.halfHeight]}>
      <FlatList
        data={items}
        renderItem={renderItem}
        ItemSeparatorComponent={Divider}
        alwaysBounceVertical={false}
        ListHeaderComponent={
          <View style={styles.header}>
            <AppText variant="heading" role="heading" style={styles.title}>
              {getClusterTitle(t, items)}
            </AppText>
            <IconButton
              icon={CloseIcon}
              label={t('common.close')}
              color={colors.textMuted}
              onPress={onClose}
            />
          </View>
        }
      />
    </MapCard>
  );
};

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    paddingVertical: 4,
  },
  halfHeight: {maxHeight: '50%'},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 4,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    paddingHorizontal: 16,
  },
  title: {flex: 1},
});

export default ClusterList;
