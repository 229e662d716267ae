import {useNavigation} from '@react-navigation/native';
import TermsIcon from 'lucide-static/icons/file-text.svg';
import LockIcon from 'lucide-static/icons/lock.svg';
import ShieldIcon from 'lucide-static/icons/shield-check.svg';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN} from '../../assets/tokens';
import {useServices} from '../../context/ServicesContext';
import {openLink} from '../../utils/openLink';
import AppText from '../Reusable/AppText';
import SettingsRow from './SettingsRow';
import SettingsSection from './SettingsSection';

const AboutSection = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {appVersion, termsUrl, privacyUrl} = useServices().config;

  return (
    <>
      <SettingsSection title={t('settings.sections.about')}>
        <SettingsRow
          icon={ShieldIcon}
          label={t('settings.credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
        {privacyUrl !== undefined && (
          <SettingsRow
            icon={LockIcon}
            label={t('settings.privacyPolicy')}
            isLink
            onPress={() => openLink(privacyUrl)}
          />
        )}
        {termsUrl !== undefined && (
          <SettingsRow
            icon={TermsIcon}
            label={t('settings.terms')}
            isLink
            onPress={() => openLink(termsUrl)}
          />
        )}
      </SettingsSection>
      <AppText variant="small" isMuted isCentered style={styles.version}>
        {t('settings.version', {version: appVersion})}
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({version: {margin: SCREEN_MARGIN}});

export default AboutSection;
