import CheckIcon from 'lucide-static/icons/check.svg';
import AlertIcon from 'lucide-static/icons/circle-alert.svg';
import {useTranslation} from 'react-i18next';
import type {OfflineArea} from '../../models/offlineArea';
import {useStoreDispatch} from '../../redux/hooks/storeHooks';
import {closeSheet} from '../../redux/slices/sheetSlice';
import Button from '../Reusable/Button';
import StatusMessage from './StatusMessage';
import {useAreaSummary} from './useAreaSummary';

type DownloadSuccessProps = {area: OfflineArea};

const DownloadSuccess = ({area}: DownloadSuccessProps) => {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const {name, contents, hasAddresses} = useAreaSummary(area);

  return (
    <>
      {hasAddresses ? (
        <StatusMessage
          icon={CheckIcon}
          tone="success"
          title={t('offline.download.done', {name})}
          message={contents}
        />
      ) : (
        <StatusMessage
          icon={AlertIcon}
          tone="warning"
          title={t('offline.download.noAddressesTitle')}
          message={t('offline.download.noAddressesMessage')}
        />
      )}
      <Button
        label={t('offline.download.finish')}
        onPress={() => dispatch(closeSheet())}
      />
    </>
  );
};

export default DownloadSuccess;
