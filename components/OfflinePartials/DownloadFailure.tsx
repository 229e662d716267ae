import CloudOffIcon from 'lucide-static/icons/cloud-off.svg';
import {useTranslation} from 'react-i18next';
import {downloadArea} from '../../redux/actions/offlineActions';
import {useStoreDispatch} from '../../redux/hooks/storeHooks';
import {closeSheet} from '../../redux/slices/sheetSlice';
import type {DownloadFailureReason} from '../../services/tiles/downloadError';
import Button from '../Reusable/Button';
import StatusMessage from './StatusMessage';

type DownloadFailureProps = {tileKeys: string[]; reason: DownloadFailureReason};

const DownloadFailure = ({tileKeys, reason}: DownloadFailureProps) => {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const needsSmallerArea =
    reason === 'overpassLimit' || reason === 'replyTooLarge';

  return (
    <>
      <StatusMessage
        icon={CloudOffIcon}
        tone="error"
        title={t('offline.download.failed')}
        message={t(`offline.failure.${reason}`)}
      />
      {needsSmallerArea ? (
        <Button
          label={t('offline.download.backToMap')}
          onPress={() => dispatch(closeSheet())}
        />
      ) : (
        <Button
          label={t('common.retry')}
          onPress={() => dispatch(downloadArea(tileKeys))}
        />
      )}
    </>
  );
};

export default DownloadFailure;
