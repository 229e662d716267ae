import {useTranslation} from 'react-i18next';
import type {Range} from '../../models/target';
import {useDistanceFormatter} from '../../utils/useDistanceFormatter';
import DetailRow from './DetailRow';
import {useDistanceM, type DistanceTarget} from './useDistanceM';

type DistanceRowProps = {
  to: DistanceTarget;
  /** The reticle's range. Without it, the distance is taken from the GPS position. */
  range?: Range;
};

const DistanceRow = ({to, range}: DistanceRowProps) => {
  const {t} = useTranslation();
  const distanceM = useDistanceM(to);
  const formatDistance = useDistanceFormatter();

  const getDistanceText = (): string => {
    if (range) {
      const method = t(`common.rangeMethod.${range.method}`);
      return `${formatDistance(range.distanceM)} · ${method}`;
    }
    return distanceM === null
      ? t('address.distanceUnknown')
      : formatDistance(distanceM);
  };

  return <DetailRow label={t('address.distance')} value={getDistanceText()} />;
};

export default DistanceRow;
