import {useEffect} from 'react';
import {useServices} from '../../../context/ServicesContext';

export const useKeepAwake = (isEnabled: boolean): void => {
  const {keepAwake} = useServices();

  useEffect(() => {
    if (isEnabled) {
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }
  }, [keepAwake, isEnabled]);
};
