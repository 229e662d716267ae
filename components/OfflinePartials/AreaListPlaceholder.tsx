import AlertIcon from 'lucide-static/icons/circle-alert.svg';
import DownloadIcon from 'lucide-static/icons/download.svg';
import MapIcon from 'lucide-static/icons/map.svg';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {loadOfflineAreas} from '../../redux/actions/offlineActions';
import {useStoreDispatch, useStoreSelector} from '../../redux/hooks/storeHooks';
import Button from '../Reusable/Button';
import StatusMessage from './StatusMessage';

type AreaListPlaceholderProps = {onOpenMap(): void};

/** The loading, failed and empty states of the list of offline areas. */
const AreaListPlaceholder = ({onOpenMap}: AreaListPlaceholderProps) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useStoreDispatch();
  const status = useStoreSelector(state => state.offlineAreas.status);

  return (
    <View style={styles.placeholder}>
      {status === 'loading' && <ActivityIndicator color={colors.accent} />}
      {status === 'failed' && (
        <>
          <StatusMessage
            icon={AlertIcon}
            tone="error"
            title={t('offline.loadFailed.title')}
            message={t('offline.loadFailed.message')}
          />
          <Button
            label={t('common.retry')}
            onPress={() => dispatch(loadOfflineAreas())}
            style={styles.button}
          />
        </>
      )}
      {status === 'ok' && (
        <>
          <StatusMessage
            icon={DownloadIcon}
            tone="accent"
            title={t('offline.empty.title')}
            message={t('offline.empty.message')}
          />
          <Button
            label={t('offline.empty.action')}
            icon={MapIcon}
            onPress={onOpenMap}
            style={styles.button}
          />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 16,
    padding: 32,
    paddingBottom: 80,
  },
  button: {alignSelf: 'center', paddingHorizontal: 24},
});

export default AreaListPlaceholder;
