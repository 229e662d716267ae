import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {resolveLanguage} from '../../domain/resolveLanguage';
import {LANGUAGE_OPTIONS} from '../../models/settings';
import AppText from '../Reusable/AppText';
import SettingPicker from './SettingPicker';

const LanguageOptions = () => {
  const {t} = useTranslation();
  const languageTags = useServices().systemSettings.getLanguageTags();
  const language = t(
    `settings.options.${resolveLanguage('auto', languageTags)}`,
  );
  const options = LANGUAGE_OPTIONS.map(value => ({
    value,
    label: t(`settings.options.${value}`),
  }));

  return (
    <>
      <SettingPicker setting="language" options={options} />
      <AppText variant="small" isMuted>
        {t('settings.hints.language', {language})}
      </AppText>
    </>
  );
};

export default LanguageOptions;
