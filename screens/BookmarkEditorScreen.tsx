import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {View} from 'react-native';
import AddressActions from '../components/AddressDetailPartials/AddressActions';
import AddressHeading from '../components/AddressDetailPartials/AddressHeading';
import DistanceRow from '../components/AddressDetailPartials/DistanceRow';
import SourceRows from '../components/AddressDetailPartials/SourceRows';
import ItemEditor from '../components/EditorPartials/ItemEditor';
import {useOpenedRecord} from '../components/EditorPartials/useOpenedRecord';
import Divider from '../components/Reusable/Divider';
import type {RootStackParamList} from '../navigation/routes';
import {useStoreSelector} from '../redux/hooks/storeHooks';
import {selectAllBookmarks} from '../redux/slices/bookmarksSlice';

type BookmarkEditorScreenProps = NativeStackScreenProps<
  RootStackParamList,
  'BookmarkEditor'
>;

const BookmarkEditorScreen = ({route: {params}}: BookmarkEditorScreenProps) => {
  const bookmark = useOpenedRecord(selectAllBookmarks, params.bookmarkId);
  // Address Detail dismisses the keyboard while it closes.
  const hasSheet = useStoreSelector(state => state.sheet.request !== null);
  if (!bookmark) {
    return null;
  }
  const {addressPointId} = bookmark;

  return (
    <ItemEditor
      item={bookmark}
      destination={{kind: 'address', address: bookmark, addressPointId}}
      shouldFocus={params.focusesNote && !hasSheet}
      summary={<AddressHeading address={bookmark} />}>
      <View>
        <DistanceRow to={bookmark} />
        <Divider />
        <SourceRows address={bookmark} />
      </View>
      <AddressActions address={bookmark} />
    </ItemEditor>
  );
};

export default BookmarkEditorScreen;
