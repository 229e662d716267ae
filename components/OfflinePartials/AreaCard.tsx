import RefreshIcon from 'lucide-static/icons/refresh-cw.svg';
import TrashIcon from 'lucide-static/icons/trash-2.svg';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useIsLargeText} from '../../context/useFontScale';
import type {AreaAvailability} from '../../domain/offline/areaSummary';
import type {OfflineArea} from '../../models/offlineArea';
import {deleteArea, refreshArea} from '../../redux/actions/offlineActions';
import {useStoreDispatch, useStoreSelector} from '../../redux/hooks/storeHooks';
import {areArraysEqual} from '../../utils/arrays';
import AppText from '../Reusable/AppText';
import Button from '../Reusable/Button';
import Card from '../Reusable/Card';
import ConfirmDialog from '../Reusable/ConfirmDialog';
import AreaThumbnail from './AreaThumbnail';
import DownloadProgress from './DownloadProgress';
import {useAreaSummary} from './useAreaSummary';

const EXPIRY_WARNING_DAYS = 7;

const getTone = (availability: AreaAvailability) => {
  if (availability.status !== 'available') {
    return 'error';
  }
  return availability.remainingDays > EXPIRY_WARNING_DAYS
    ? 'success'
    : 'warning';
};

type AreaCardProps = {area: OfflineArea};

const AreaCard = ({area}: AreaCardProps) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useStoreDispatch();
  const isLargeText = useIsLargeText();
  const {name, contents, availability} = useAreaSummary(area);
  const download = useStoreSelector(state => state.offlineAreas.download);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const isDownloading = download?.status === 'running';

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <View style={isLargeText ? styles.stacked : styles.inLine}>
        <AreaThumbnail area={area} />
        <View accessible style={styles.texts}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="small" isMuted>
            {contents}
          </AppText>
          <AppText variant="smallStrong" color={colors[getTone(availability)]}>
            {availability.status === 'available'
              ? t('offline.availability.available', {
                  count: availability.remainingDays,
                })
              : t(`offline.availability.${availability.status}`)}
          </AppText>
        </View>
      </View>
      {isDownloading && areArraysEqual(download.tileKeys, area.tileKeys) ? (
        <DownloadProgress progress={download.progress} isCompact />
      ) : (
        <View style={styles.buttons}>
          <Button
            label={t('offline.refresh')}
            icon={RefreshIcon}
            variant="secondary"
            isCompact
            disabled={isDownloading}
            onPress={() => dispatch(refreshArea(area))}
            style={styles.button}
          />
          <Button
            label={t('common.delete')}
            icon={TrashIcon}
            variant="destructive"
            isCompact
            onPress={() => setIsConfirmingDelete(true)}
            style={styles.button}
          />
        </View>
      )}
      {isConfirmingDelete && (
        <ConfirmDialog
          title={t('offline.delete.title', {name})}
          message={t('offline.delete.message')}
          confirmLabel={t('offline.delete.confirm')}
          cancelLabel={t('common.cancel')}
          onConfirm={() => {
            dispatch(deleteArea(area));
            setIsConfirmingDelete(false);
          }}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 14, padding: 14},
  inLine: {flexDirection: 'row', alignItems: 'center', gap: 12},
  stacked: {gap: 12},
  texts: {flexShrink: 1, gap: 2},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  button: {flexGrow: 1, maxWidth: '100%'},
});

export default AreaCard;
