import {useEffect} from 'react';
import {useServices} from '../../context/ServicesContext';
import {verifySubscription} from '../../redux/actions/billingActions';
import {
  startSessionHeartbeat,
  verifyClock,
} from '../../redux/actions/sessionActions';
import {useStoreDispatch, useStoreSelector} from '../../redux/hooks/storeHooks';
import {useIsAppVisible} from '../../utils/useIsAppVisible';

/** Keeps the user's access in step with the clock and the store. */
export const useAccessUpdates = (): void => {
  const dispatch = useStoreDispatch();
  const {billing} = useServices();
  const isAppVisible = useIsAppVisible();
  const isStoreBusy = useStoreSelector(
    state => state.entitlement.storeOperation !== null,
  );
  // Android reports `background` while the store's dialog covers the app.
  const isAppInUse = isAppVisible || isStoreBusy;

  useEffect(() => {
    if (isAppInUse) {
      const stopHeartbeat = dispatch(startSessionHeartbeat());
      dispatch(verifyClock());
      dispatch(verifySubscription());
      return stopHeartbeat;
    }
  }, [dispatch, isAppInUse]);

  useEffect(
    () => billing.watchPurchases(() => dispatch(verifySubscription())),
    [dispatch, billing],
  );
};
