import {useNavigation} from '@react-navigation/native';
import CardIcon from 'lucide-static/icons/credit-card.svg';
import GlobeIcon from 'lucide-static/icons/globe.svg';
import GridIcon from 'lucide-static/icons/grid-2x2.svg';
import LandmarkIcon from 'lucide-static/icons/landmark.svg';
import MapPinIcon from 'lucide-static/icons/map-pin.svg';
import MapIcon from 'lucide-static/icons/map.svg';
import ShareIcon from 'lucide-static/icons/share.svg';
import PhoneIcon from 'lucide-static/icons/smartphone.svg';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_MARGIN} from '../assets/tokens';
import AppText from '../components/Reusable/AppText';
import CurvedHeader from '../components/Reusable/CurvedHeader';
import HeaderScrollView from '../components/Reusable/HeaderScrollView';
import DescriptionRow from '../components/SettingsPartials/DescriptionRow';
import SettingsSection from '../components/SettingsPartials/SettingsSection';

/** Every recipient of a location. A new network request needs an entry here. */
const PRIVACY_STATEMENTS = [
  {name: 'device', icon: PhoneIcon},
  {name: 'addressData', icon: GridIcon},
  {name: 'geocoder', icon: MapPinIcon},
  {name: 'map', icon: MapIcon},
  {name: 'links', icon: ShareIcon},
  {name: 'stores', icon: CardIcon},
] as const;

const DATA_SOURCES = [
  {
    name: 'osm',
    icon: GlobeIcon,
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    name: 'survey',
    icon: LandmarkIcon,
    url: 'https://www.digital.go.jp/policies/base_registry_address',
  },
  {name: 'mapbox', icon: MapIcon, url: 'https://www.mapbox.com/about/maps'},
] as const;

const CreditsScreen = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <HeaderScrollView>
      <CurvedHeader
        title={t('settings.credits.title')}
        onBack={navigation.goBack}
      />
      <SettingsSection title={t('settings.credits.privacyTitle')}>
        {PRIVACY_STATEMENTS.map(({name, icon}) => (
          <DescriptionRow
            key={name}
            icon={icon}
            title={t(`settings.credits.privacy.${name}.title`)}
            description={t(`settings.credits.privacy.${name}.description`)}
          />
        ))}
      </SettingsSection>
      <SettingsSection title={t('settings.credits.sourcesTitle')}>
        {DATA_SOURCES.map(({name, icon, url}) => (
          <DescriptionRow
            key={name}
            icon={icon}
            title={t(`settings.credits.sources.${name}.title`)}
            description={t(`settings.credits.sources.${name}.description`)}
            url={url}
          />
        ))}
      </SettingsSection>
      <AppText
        variant="caption"
        isMuted
        isCentered
        style={[styles.footer, {paddingBottom: insets.bottom}]}>
        {t('settings.credits.assets')}
      </AppText>
    </HeaderScrollView>
  );
};

const styles = StyleSheet.create({footer: {margin: SCREEN_MARGIN}});

export default CreditsScreen;
