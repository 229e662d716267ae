import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {checkFullAccess} from '../../redux/actions/sessionActions';
import {useStoreDispatch} from '../../redux/hooks/storeHooks';
import {closeSheet} from '../../redux/slices/sheetSlice';

/** Returns the one gate of every paid action: it runs `action`, or opens the Paywall in free mode. */
export const usePaidAction = () => {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();

  return useCallback(
    (action: () => void) => {
      if (dispatch(checkFullAccess())) {
        action();
      } else {
        dispatch(closeSheet());
        navigation.navigate('Paywall');
      }
    },
    [dispatch, navigation],
  );
};
