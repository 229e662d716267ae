import {useLayoutEffect} from 'react';
import {useServices} from '../../context/ServicesContext';
import {resolveLanguage} from '../../domain/resolveLanguage';
import {useStoreSelector} from '../../redux/hooks/storeHooks';
import {i18n} from '../../utils/i18n';
import {useIsAppVisible} from '../../utils/useIsAppVisible';

/** Applies the language setting, and reads the device's languages again on foreground. */
export const useLanguageSetting = (): void => {
  const {systemSettings} = useServices();
  const setting = useStoreSelector(state => state.settings.language);
  const isAppVisible = useIsAppVisible();

  useLayoutEffect(() => {
    const language = resolveLanguage(setting, systemSettings.getLanguageTags());
    if (language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  }, [setting, systemSettings, isAppVisible]);
};
