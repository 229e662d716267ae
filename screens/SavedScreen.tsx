import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  FlatList,
  StyleSheet,
  View,
  type ListRenderItem,
  type ScrollViewProps,
} from 'react-native';
import {SCREEN_MARGIN} from '../assets/tokens';
import HeaderScrollView from '../components/Reusable/HeaderScrollView';
import SearchField from '../components/Reusable/SearchField';
import EmptyList from '../components/SavedPartials/EmptyList';
import NoSearchMatch from '../components/SavedPartials/NoSearchMatch';
import SavedHeader, {
  type Segment,
} from '../components/SavedPartials/SavedHeader';
import SavedRow from '../components/SavedPartials/SavedRow';
import UnreadableNotice from '../components/SavedPartials/UnreadableNotice';
import {useSearchIndexing} from '../components/SavedPartials/useSearchIndexing';
import {useIsLargeText} from '../context/useFontScale';
import {searchItems} from '../domain/records/searchItems';
import type {SavedItem} from '../models/savedItem';
import {useStoreSelector} from '../redux/hooks/storeHooks';
import {selectAllBookmarks} from '../redux/slices/bookmarksSlice';
import {selectAllMemos} from '../redux/slices/memosSlice';

/** In screen heights. Each swipeable row holds gesture handlers, so the default of 21 is costly. */
const RENDER_WINDOW_SIZE = 5;

const renderRow: ListRenderItem<SavedItem> = ({item}) => (
  <SavedRow item={item} />
);

const renderScrollView = (props: ScrollViewProps) => (
  <HeaderScrollView {...props} />
);

const SavedScreen = () => {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const bookmarks = useStoreSelector(selectAllBookmarks);
  const memos = useStoreSelector(selectAllMemos);
  const [segment, setSegment] = useState<Segment>(
    bookmarks.length === 0 && memos.length > 0 ? 'memos' : 'bookmarks',
  );
  const [query, setQuery] = useState('');
  const items = segment === 'bookmarks' ? bookmarks : memos;
  const isIndexing = useSearchIndexing([bookmarks, memos]);
  const matches = useMemo(
    () => (isIndexing ? items : searchItems(items, query)),
    [isIndexing, items, query],
  );
  const emptyMessage =
    bookmarks.length + memos.length === 0
      ? t('saved.empty')
      : t(`saved.emptySegment.${segment}`);

  return (
    <FlatList
      data={matches}
      renderItem={renderRow}
      renderScrollComponent={renderScrollView}
      windowSize={RENDER_WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.header}>
          <SavedHeader
            segment={segment}
            itemCounts={{bookmarks: bookmarks.length, memos: memos.length}}
            onSegmentChange={setSegment}
          />
          {items.length > 0 && (
            <View style={styles.search}>
              <SearchField
                label={t(`saved.search.${isLargeText ? 'short' : segment}`)}
                value={query}
                onChangeText={setQuery}
              />
            </View>
          )}
          <UnreadableNotice />
        </View>
      }
      ListEmptyComponent={
        items.length > 0 ? (
          <NoSearchMatch query={query} />
        ) : (
          <EmptyList message={emptyMessage} />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  list: {flexGrow: 1, paddingBottom: SCREEN_MARGIN},
  header: {paddingBottom: 6},
  search: {paddingHorizontal: SCREEN_MARGIN},
});

export default SavedScreen;
