import EyeIcon from 'lucide-static/icons/eye.svg';
import LanguagesIcon from 'lucide-static/icons/languages.svg';
import MapIcon from 'lucide-static/icons/map.svg';
import RadarIcon from 'lucide-static/icons/radar.svg';
import AppearanceIcon from 'lucide-static/icons/sun-moon.svg';
import TagsIcon from 'lucide-static/icons/tags.svg';
import {useTranslation} from 'react-i18next';
import StorageRows from '../components/OfflinePartials/StorageRows';
import CurvedHeader from '../components/Reusable/CurvedHeader';
import HeaderScrollView from '../components/Reusable/HeaderScrollView';
import AboutSection from '../components/SettingsPartials/AboutSection';
import PickerRow from '../components/SettingsPartials/PickerRow';
import SettingsSection from '../components/SettingsPartials/SettingsSection';
import SliderRow from '../components/SettingsPartials/SliderRow';
import SubscriptionCard from '../components/SettingsPartials/SubscriptionCard';
import SubscriptionSection from '../components/SettingsPartials/SubscriptionSection';

const SettingsScreen = () => {
  const {t} = useTranslation();

  return (
    <HeaderScrollView>
      <CurvedHeader
        title={t('common.tabs.Settings')}
        subtitle={t('settings.subtitle')}
        hasOverlappingCard
      />
      <SubscriptionCard />
      <SettingsSection title={t('common.tabs.Camera')}>
        <SliderRow setting="radiusM" icon={RadarIcon} />
        <SliderRow setting="maxLabels" icon={TagsIcon} />
        <SliderRow setting="eyeHeightM" icon={EyeIcon} />
        <PickerRow setting="miniMapSize" icon={MapIcon} />
      </SettingsSection>
      <SettingsSection title={t('settings.sections.app')}>
        <PickerRow setting="language" icon={LanguagesIcon} />
        <PickerRow setting="appearance" icon={AppearanceIcon} />
        <StorageRows />
      </SettingsSection>
      <SubscriptionSection />
      <AboutSection />
    </HeaderScrollView>
  );
};

export default SettingsScreen;
