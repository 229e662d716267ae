import {useEffect} from 'react';
import {useServices} from '../../context/ServicesContext';
import {useStoreSelector} from '../../redux/hooks/storeHooks';

/** Makes the keyboard, the pickers and other native views follow the appearance setting. */
export const useNativeAppearance = (): void => {
  const {systemSettings} = useServices();
  const appearance = useStoreSelector(state => state.settings.appearance);

  useEffect(() => {
    systemSettings.setAppearance(appearance);
  }, [systemSettings, appearance]);
};
