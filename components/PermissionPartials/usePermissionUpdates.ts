import {useEffect} from 'react';
import {refreshPermissions} from '../../redux/actions/permissionActions';
import {useStoreDispatch, useStoreSelector} from '../../redux/hooks/storeHooks';
import {useIsAppVisible} from '../../utils/useIsAppVisible';

export const LOCATION_SERVICES_POLL_INTERVAL_MS = 2000;

/** Rechecks the permissions on foreground, so that a change in the system settings applies. */
export const usePermissionUpdates = (): void => {
  const dispatch = useStoreDispatch();
  const isAppVisible = useIsAppVisible();
  const areServicesOff = useStoreSelector(
    state => state.permissions.location === 'servicesOff',
  );

  useEffect(() => {
    if (isAppVisible) {
      dispatch(refreshPermissions());
    }
  }, [dispatch, isAppVisible]);

  // Android's Quick Settings turns location on without sending the app to the background.
  useEffect(() => {
    if (isAppVisible && areServicesOff) {
      const timer = setInterval(
        () => dispatch(refreshPermissions()),
        LOCATION_SERVICES_POLL_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }
  }, [dispatch, isAppVisible, areServicesOff]);
};
