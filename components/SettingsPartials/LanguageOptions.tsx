import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {resolveLanguage} from '../../domain/resolveLanguage';
import AppText from '../Reusable/AppText';
import SettingPicker from './SettingPicker';

const LanguageOptions = () => {
  const {t} = useTranslation();
  const languageTags = useServices().systemSettings.getLanguageTags();
  const language = t(
    `settings.options.${resolveLanguage('auto', languageTags)}`,
  );

  return (
    <>
      <SettingPicker setting="language" />
      <AppText variant="small" isMuted>
        {t('settings.hints.language', {language})}
      </AppText>
    </>
  );
};

export default LanguageOptions;
