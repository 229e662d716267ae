import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {findBookmarkForAddress} from '../../domain/records/findBookmarkForAddress';
import type {Address} from '../../models/addressPoint';
import {createBookmark} from '../../redux/actions/recordActions';
import {useStoreDispatch, useStoreSelector} from '../../redux/hooks/storeHooks';
import {selectAllBookmarks} from '../../redux/slices/bookmarksSlice';
import {closeSheet} from '../../redux/slices/sheetSlice';
import {showToast} from '../../utils/toast';
import {usePaidAction} from '../PaywallPartials/usePaidAction';

type AddressAction = (address: Address, addressPointId?: string) => void;

const useOpenBookmarkEditor = () => {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();

  return (params: {bookmarkId: string; focusesNote?: boolean}) => {
    dispatch(closeSheet());
    navigation.navigate('BookmarkEditor', params);
  };
};

/** Returns the paid action that bookmarks an address, or opens its existing bookmark. */
export const useBookmarkAction = (): AddressAction => {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const dispatch = useStoreDispatch();
  const bookmarks = useStoreSelector(selectAllBookmarks);
  const runPaidAction = usePaidAction();
  const openEditor = useOpenBookmarkEditor();

  return (address, addressPointId) =>
    runPaidAction(async () => {
      const duplicate = findBookmarkForAddress(
        bookmarks,
        address,
        addressPointId,
      );
      if (duplicate) {
        openEditor({bookmarkId: duplicate.id});
        return;
      }
      try {
        await dispatch(createBookmark(address, addressPointId));
        haptics.playSuccess();
        showToast({kind: 'success', message: t('address.bookmarkSaved')});
      } catch {
        showToast({kind: 'error', message: t('saved.saveFailed')});
      }
    });
};

/** Returns the paid action that edits the note of an address, which bookmarks it. */
export const useNoteAction = (): AddressAction => {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const runPaidAction = usePaidAction();
  const openEditor = useOpenBookmarkEditor();

  return (address, addressPointId) =>
    runPaidAction(async () => {
      try {
        const {id} = await dispatch(createBookmark(address, addressPointId));
        openEditor({bookmarkId: id, focusesNote: true});
      } catch {
        showToast({kind: 'error', message: t('saved.saveFailed')});
      }
    });
};
