import DownloadIcon from 'lucide-static/icons/download.svg';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {isPlanOfTiles, planArea} from '../../domain/offline/areaPlan';
import {useStoreDispatch, useStoreSelector} from '../../redux/hooks/storeHooks';
import {dismissDownloadResult} from '../../redux/slices/offlineAreasSlice';
import type {AreaDownloadRequest} from '../../redux/slices/sheetSlice';
import DownloadConfirmation from '../OfflinePartials/DownloadConfirmation';
import DownloadFailure from '../OfflinePartials/DownloadFailure';
import DownloadProgress from '../OfflinePartials/DownloadProgress';
import DownloadSuccess from '../OfflinePartials/DownloadSuccess';
import StatusMessage from '../OfflinePartials/StatusMessage';
import Sheet from './Sheet';

type AreaDownloadSheetProps = {request: AreaDownloadRequest};

const AreaDownloadSheet = ({request}: AreaDownloadSheetProps) => {
  const {t} = useTranslation();
  const {config} = useServices();
  const dispatch = useStoreDispatch();
  const download = useStoreSelector(state => state.offlineAreas.download);
  const plan = planArea(request.bounds, Boolean(config.tileServerUrl));

  useEffect(
    () => () => {
      dispatch(dismissDownloadResult());
    },
    [dispatch],
  );

  return (
    <Sheet title={t('offline.download.title')}>
      <View style={styles.content}>
        {!download && <DownloadConfirmation plan={plan} />}
        {download?.status === 'running' && (
          <>
            <StatusMessage
              icon={DownloadIcon}
              tone="accent"
              title={
                isPlanOfTiles(plan, download.tileKeys)
                  ? t('offline.download.runningTitle')
                  : t('offline.download.otherAreaTitle')
              }
              message={t('offline.download.runningMessage')}
            />
            <DownloadProgress progress={download.progress} />
          </>
        )}
        {download?.status === 'failed' && (
          <DownloadFailure
            tileKeys={download.tileKeys}
            reason={download.reason}
          />
        )}
        {download?.status === 'done' && (
          <DownloadSuccess area={download.area} />
        )}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({content: {gap: 16}});

export default AreaDownloadSheet;
