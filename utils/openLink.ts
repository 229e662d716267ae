import {Linking} from 'react-native';
import {i18n} from './i18n';
import {showToast} from './toast';

export const openLink = async (url: string): Promise<void> => {
  try {
    await Linking.openURL(url);
  } catch {
    showToast({kind: 'error', message: i18n.t('common.linkFailed')});
  }
};
