import {useServices} from '../../context/ServicesContext';
import {selectSession} from '../../redux/slices/entitlementSlice';
import {i18n} from '../../utils/i18n';
import {showToast} from '../../utils/toast';
import {useAccessUpdates} from '../PaywallPartials/useAccessUpdates';
import {usePermissionUpdates} from '../PermissionPartials/usePermissionUpdates';
import {useAutosave} from './useAutosave';
import {useNativeAppearance} from './useNativeAppearance';

const showSettingsSaveError = () =>
  showToast({kind: 'error', message: i18n.t('settings.saveFailed')});

/** The effects that run for as long as the app does. It renders nothing. */
const AppLifecycle = () => {
  const {settingsStore, entitlementStore, sessionStore, welcomeStore} =
    useServices();

  useAutosave(state => state.settings, settingsStore, showSettingsSaveError);
  useAutosave(state => state.entitlement.record, entitlementStore);
  useAutosave(selectSession, sessionStore);
  useAutosave(state => state.launch.isWelcomeComplete, welcomeStore);
  useAccessUpdates();
  usePermissionUpdates();
  useNativeAppearance();

  return null;
};

export default AppLifecycle;
