import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_MARGIN} from '../assets/tokens';
import AreaCard from '../components/OfflinePartials/AreaCard';
import AreaListPlaceholder from '../components/OfflinePartials/AreaListPlaceholder';
import {useOfflineAreas} from '../components/OfflinePartials/useOfflineAreas';
import AppText from '../components/Reusable/AppText';
import ConfirmDialog from '../components/Reusable/ConfirmDialog';
import CurvedHeader from '../components/Reusable/CurvedHeader';
import {useIsLargeText} from '../context/useFontScale';
import {CACHE_LIFETIME_DAYS} from '../domain/cache/lifetime';
import type {OfflineArea} from '../models/offlineArea';
import type {RootStackParamList} from '../navigation/routes';
import {deleteArea} from '../redux/actions/offlineActions';
import {useStoreDispatch} from '../redux/hooks/storeHooks';

type OfflineAreasScreenProps = NativeStackScreenProps<
  RootStackParamList,
  'OfflineAreas'
>;

const OfflineAreasScreen = ({navigation}: OfflineAreasScreenProps) => {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const {areas} = useOfflineAreas();
  const [areaToDelete, setAreaToDelete] = useState<OfflineArea | null>(null);

  return (
    <>
      <CurvedHeader
        title={t('offline.title')}
        subtitle={isLargeText ? undefined : t('offline.subtitle')}
        onBack={navigation.goBack}
      />
      <FlatList
        data={areas}
        renderItem={({item}) => (
          <AreaCard area={item} onDelete={() => setAreaToDelete(item)} />
        )}
        contentContainerStyle={[styles.list, {paddingBottom: insets.bottom}]}
        ListEmptyComponent={
          <AreaListPlaceholder
            onOpenMap={() => navigation.popTo('Tabs', {screen: 'Map'})}
          />
        }
        ListFooterComponent={
          areas.length > 0 ? (
            <AppText variant="small" isMuted isCentered style={styles.footer}>
              {t('offline.footer', {days: CACHE_LIFETIME_DAYS})}
            </AppText>
          ) : null
        }
      />
      {areaToDelete && (
        <ConfirmDialog
          title={t('offline.delete.title', {
            name: areaToDelete.name || t('offline.unnamedArea'),
          })}
          message={t('offline.delete.message')}
          confirmLabel={t('offline.delete.confirm')}
          cancelLabel={t('common.cancel')}
          onConfirm={() => {
            dispatch(deleteArea(areaToDelete));
            setAreaToDelete(null);
          }}
          onCancel={() => setAreaToDelete(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  list: {flexGrow: 1, paddingTop: 12},
  footer: {marginTop: 4, marginBottom: SCREEN_MARGIN, marginHorizontal: 32},
});

export default OfflineAreasScreen;
