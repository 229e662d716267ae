import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_MARGIN} from '../assets/tokens';
import AreaCard from '../components/OfflinePartials/AreaCard';
import AreaListPlaceholder from '../components/OfflinePartials/AreaListPlaceholder';
import {useOfflineAreas} from '../components/OfflinePartials/useOfflineAreas';
import AppText from '../components/Reusable/AppText';
import CurvedHeader from '../components/Reusable/CurvedHeader';
import HeaderScrollView from '../components/Reusable/HeaderScrollView';
import {CACHE_LIFETIME_DAYS} from '../domain/cache/lifetime';
import type {RootStackParamList} from '../navigation/routes';

type OfflineAreasScreenProps = NativeStackScreenProps<
  RootStackParamList,
  'OfflineAreas'
>;

const OfflineAreasScreen = ({navigation}: OfflineAreasScreenProps) => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {areas} = useOfflineAreas();

  return (
    <HeaderScrollView>
      <CurvedHeader
        title={t('offline.title')}
        subtitle={t('offline.subtitle')}
        onBack={navigation.goBack}
      />
      <View style={[styles.list, {marginBottom: insets.bottom}]}>
        {areas.map(area => (
          <AreaCard key={area.id} area={area} />
        ))}
        {areas.length > 0 ? (
          <AppText variant="small" isMuted isCentered>
            {t('offline.footer', {days: CACHE_LIFETIME_DAYS})}
          </AppText>
        ) : (
          <AreaListPlaceholder
            onOpenMap={() => navigation.popTo('Tabs', {screen: 'Map'})}
          />
        )}
      </View>
    </HeaderScrollView>
  );
};

const styles = StyleSheet.create({list: {gap: 12, padding: SCREEN_MARGIN}});

export default OfflineAreasScreen;
