import AlertIcon from 'lucide-static/icons/circle-alert.svg';
import DownloadIcon from 'lucide-static/icons/download.svg';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {loadOfflineAreas} from '../../redux/actions/offlineActions';
import {useStoreDispatch, useStoreSelector} from '../../redux/hooks/storeHooks';
import NoticeCard from '../Reusable/NoticeCard';

type AreaListPlaceholderProps = {onOpenMap(): void};

/** The loading, failed and empty states of the list of offline areas. */
const AreaListPlaceholder = ({onOpenMap}: AreaListPlaceholderProps) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useStoreDispatch();
  const status = useStoreSelector(state => state.offlineAreas.status);

  switch (status) {
    case 'loading':
      return <ActivityIndicator color={colors.accent} />;
    case 'failed':
      return (
        <NoticeCard
          icon={AlertIcon}
          title={t('offline.loadFailed.title')}
          message={t('offline.loadFailed.message')}
          actionLabel={t('common.retry')}
          onAction={() => dispatch(loadOfflineAreas())}
        />
      );
    case 'ok':
      return (
        <NoticeCard
          icon={DownloadIcon}
          title={t('offline.empty.title')}
          message={t('offline.empty.message')}
          actionLabel={t('offline.empty.action')}
          onAction={onOpenMap}
        />
      );
  }
};

export default AreaListPlaceholder;
