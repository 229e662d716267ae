import {useEffect} from 'react';
import {loadOfflineAreas} from '../../redux/actions/offlineActions';
import {useStoreDispatch, useStoreSelector} from '../../redux/hooks/storeHooks';

/** Loads the areas when the caller mounts, because launching does not need them. */
export const useOfflineAreas = () => {
  const dispatch = useStoreDispatch();

  useEffect(() => {
    dispatch(loadOfflineAreas());
  }, [dispatch]);

  return useStoreSelector(state => state.offlineAreas);
};
