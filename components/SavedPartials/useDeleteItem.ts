import {useTranslation} from 'react-i18next';
import {isBookmark, type SavedItem} from '../../models/savedItem';
import {deleteItem, undoDeletions} from '../../redux/actions/deletionActions';
import {useStoreDispatch} from '../../redux/hooks/storeHooks';
import {LONG_DURATION_MS, showToast} from '../../utils/toast';

/** Returns the function that deletes an item and offers undo. It resolves to false on failure. */
export const useDeleteItem = () => {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();

  const restoreItems = () =>
    dispatch(undoDeletions()).catch(() =>
      showToast({
        kind: 'error',
        message: t('saved.undoFailed'),
        action: {label: t('common.retry'), onPress: restoreItems},
      }),
    );

  const describeDeletions = (items: SavedItem[]): string => {
    if (items.length > 1) {
      return t('saved.itemsDeleted', {itemCount: items.length});
    }
    return isBookmark(items[0])
      ? t('saved.bookmarkDeleted')
      : t('saved.memoDeleted');
  };

  return async (item: SavedItem): Promise<boolean> => {
    try {
      const deletedItems = await dispatch(deleteItem(item, LONG_DURATION_MS));
      showToast({
        kind: 'info',
        message: describeDeletions(deletedItems),
        action: {label: t('saved.undo'), onPress: restoreItems},
      });
      return true;
    } catch {
      showToast({kind: 'error', message: t('saved.deleteFailed')});
      return false;
    }
  };
};
