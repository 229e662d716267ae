import DownloadIcon from 'lucide-static/icons/download.svg';
import MapIcon from 'lucide-static/icons/map.svg';
import ZoomInIcon from 'lucide-static/icons/zoom-in.svg';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CACHE_LIFETIME_DAYS} from '../../domain/cache/lifetime';
import type {AreaPlan} from '../../domain/offline/areaPlan';
import {downloadArea} from '../../redux/actions/offlineActions';
import {useStoreDispatch} from '../../redux/hooks/storeHooks';
import {closeSheet} from '../../redux/slices/sheetSlice';
import DetailRow from '../AddressDetailPartials/DetailRow';
import Button from '../Reusable/Button';
import Divider from '../Reusable/Divider';
import StatusMessage from './StatusMessage';
import {useByteFormatter} from './useByteFormatter';

type DownloadConfirmationProps = {plan: AreaPlan};

const DownloadConfirmation = ({plan}: DownloadConfirmationProps) => {
  const {t, i18n} = useTranslation();
  const dispatch = useStoreDispatch();
  const formatBytes = useByteFormatter();
  const formatArea = (areaKm2: number) =>
    t('offline.squareKilometers', {
      value: areaKm2.toLocaleString(i18n.language, {
        maximumSignificantDigits: 2,
      }),
    });

  if (plan.status === 'tooLarge') {
    return (
      <>
        <StatusMessage
          icon={ZoomInIcon}
          tone="warning"
          title={t('offline.download.tooLargeTitle')}
          message={t('offline.download.tooLargeMessage', {
            maxArea: formatArea(plan.maxAreaKm2),
          })}
        />
        <Button
          label={t('offline.download.backToMap')}
          onPress={() => dispatch(closeSheet())}
        />
      </>
    );
  }

  return (
    <>
      <StatusMessage
        icon={MapIcon}
        tone="accent"
        title={t('offline.download.confirmTitle')}
        message={t('offline.download.confirmMessage')}
      />
      <View>
        <DetailRow
          label={t('offline.download.area')}
          value={formatArea(plan.areaKm2)}
        />
        <Divider />
        <DetailRow
          label={t('offline.download.size')}
          value={t('offline.download.estimatedSize', {
            size: formatBytes(plan.estimatedByteCount),
          })}
        />
        <Divider />
        <DetailRow
          label={t('offline.download.lifetime')}
          value={t('offline.download.lifetimeDays', {
            days: CACHE_LIFETIME_DAYS,
          })}
        />
      </View>
      <Button
        label={t('offline.download.start')}
        icon={DownloadIcon}
        onPress={() => dispatch(downloadArea(plan.tileKeys))}
      />
    </>
  );
};

export default DownloadConfirmation;
