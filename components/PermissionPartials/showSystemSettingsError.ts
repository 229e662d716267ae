import {i18n} from '../../utils/i18n';
import {showToast} from '../../utils/toast';

export const showSystemSettingsError = (): void =>
  showToast({kind: 'error', message: i18n.t('permissions.openSettingsFailed')});
