import AlertIcon from 'lucide-static/icons/triangle-alert.svg';
import {useTranslation} from 'react-i18next';
import {launchApp} from '../../redux/actions/launchApp';
import {useStoreDispatch, useStoreSelector} from '../../redux/hooks/storeHooks';
import {removeSheet} from '../../redux/slices/sheetSlice';
import LaunchNotice from './LaunchNotice';

const CrashNotice = () => {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const sheetRequestId = useStoreSelector(state => state.sheet.requestId);

  const restartApp = () => {
    // A sheet that threw the error would otherwise open again.
    dispatch(removeSheet(sheetRequestId));
    dispatch(launchApp());
  };

  return (
    <LaunchNotice
      icon={AlertIcon}
      title={t('launch.crash.title')}
      message={t('launch.crash.message')}
      actionLabel={t('launch.crash.restart')}
      onAction={restartApp}
    />
  );
};

export default CrashNotice;
