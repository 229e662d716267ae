import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useStore} from 'react-redux';
import {useServices} from '../../context/ServicesContext';
import type {Address} from '../../models/addressPoint';
import {createBookmark} from '../../redux/actions/recordActions';
import {useStoreDispatch} from '../../redux/hooks/storeHooks';
import {selectBookmarkForAddress} from '../../redux/slices/bookmarksSlice';
import {closeSheet} from '../../redux/slices/sheetSlice';
import type {RootState} from '../../redux/store/createStore';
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
  const {getState} = useStore<RootState>();
  const runPaidAction = usePaidAction();
  const openEditor = useOpenBookmarkEditor();

  const confirmBookmark = () => {
    const message = t('address.bookmarkSaved');
    haptics.playSuccess();
    if (getState().sheet.isOpen) {
      // The sheet's button shows the new state, and a toast would cover its actions.
      AccessibilityInfo.announceForAccessibility(message);
    } else {
      showToast({kind: 'success', message});
    }
  };

  return (address, addressPointId) =>
    runPaidAction(async () => {
      const duplicate = selectBookmarkForAddress(
        getState(),
        address,
        addressPointId,
      );
      if (duplicate) {
        openEditor({bookmarkId: duplicate.id});
        return;
      }
      try {
        await dispatch(createBookmark(address, addressPointId));
        confirmBookmark();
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
