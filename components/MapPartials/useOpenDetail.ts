import {useNavigation} from '@react-navigation/native';
import type {Address} from '../../models/addressPoint';
import {useStoreDispatch} from '../../redux/hooks/storeHooks';
import {openSheet} from '../../redux/slices/sheetSlice';

/** Returns the functions that open what a marker stands for. */
export const useOpenDetail = () => {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();

  return {
    openAddress: (address: Address, addressPointId?: string) => {
      dispatch(
        openSheet({
          kind: 'addressDetail',
          address,
          addressPointId,
          alternatives: [],
          isOverCamera: false,
        }),
      );
    },
    openMemo: (memoId: string) => navigation.navigate('MemoEditor', {memoId}),
  };
};
