import {useNavigation} from '@react-navigation/native';
import DownloadIcon from 'lucide-static/icons/download.svg';
import TrashIcon from 'lucide-static/icons/trash-2.svg';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {getUnpinnedByteCount} from '../../domain/cache/cacheSize';
import {clearCache} from '../../redux/actions/offlineActions';
import {useStoreDispatch} from '../../redux/hooks/storeHooks';
import {showToast} from '../../utils/toast';
import {useObservable} from '../../utils/useObservable';
import ConfirmDialog from '../Reusable/ConfirmDialog';
import Divider from '../Reusable/Divider';
import SettingsRow from '../SettingsPartials/SettingsRow';
import {useByteFormatter} from './useByteFormatter';
import {useCacheIndex} from './useCacheIndex';
import {useOfflineAreas} from './useOfflineAreas';

/** The "Offline areas" and "Clear cache" rows of Settings. */
const StorageRows = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const formatBytes = useByteFormatter();
  const {status, areas} = useOfflineAreas();
  const tileByteCount = getUnpinnedByteCount(useCacheIndex(), areas);
  const geocoderByteCount = useObservable(
    useServices().geocoderCache.byteCount,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const byteCount = tileByteCount + geocoderByteCount;
  const isLoaded = status === 'ok';

  const requestClearing = () => {
    if (isLoaded && byteCount === 0) {
      showToast({kind: 'info', message: t('offline.clearCache.empty')});
    } else {
      setIsConfirming(true);
    }
  };

  return (
    <>
      <SettingsRow
        icon={DownloadIcon}
        label={t('offline.title')}
        value={isLoaded ? String(areas.length) : undefined}
        onPress={() => navigation.navigate('OfflineAreas')}
      />
      <Divider />
      <SettingsRow
        icon={TrashIcon}
        label={t('offline.clearCache.label')}
        value={isLoaded ? formatBytes(byteCount) : undefined}
        onPress={requestClearing}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('offline.clearCache.title')}
          message={t('offline.clearCache.message')}
          confirmLabel={
            isLoaded
              ? t('offline.clearCache.confirm', {
                  size: formatBytes(byteCount),
                })
              : t('offline.clearCache.label')
          }
          cancelLabel={t('common.cancel')}
          onConfirm={() => {
            dispatch(clearCache());
            setIsConfirming(false);
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default StorageRows;
