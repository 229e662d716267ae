import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {radii} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';
import {cancelAreaDownload} from '../../redux/actions/offlineActions';
import {useStoreDispatch} from '../../redux/hooks/storeHooks';
import type {AreaProgress} from '../../services/tiles/areaDownloader';
import AppText from '../Reusable/AppText';
import Button from '../Reusable/Button';

type DownloadProgressProps = {progress: AreaProgress; isCompact?: boolean};

const DownloadProgress = ({progress, isCompact}: DownloadProgressProps) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useStoreDispatch();
  const percent = Math.round(100 * progress.fraction);
  const label = progress.isWaiting
    ? t('offline.download.waiting')
    : t('offline.download.running');

  return (
    <View style={styles.progress}>
      <View style={styles.labelRow}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <AppText variant="small" isMuted style={styles.label}>
          {label}
        </AppText>
        {/* An Overpass reply has no known size, so it stays at 0 until it is complete. */}
        {percent > 0 && (
          <AppText variant="smallStrong" isNumeric>
            {t('offline.download.percent', {percent})}
          </AppText>
        )}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, {backgroundColor: colors.border}]}>
        <View
          style={[
            styles.track,
            {width: `${percent}%`, backgroundColor: colors.accent},
          ]}
        />
      </View>
      <Button
        label={t('offline.download.cancel')}
        variant="secondary"
        isCompact={isCompact}
        onPress={() => dispatch(cancelAreaDownload())}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  progress: {gap: 8},
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  label: {flexGrow: 1, maxWidth: '100%'},
  track: {height: 8, minWidth: 8, borderRadius: radii.pill},
  button: {marginTop: 8},
});

export default DownloadProgress;
