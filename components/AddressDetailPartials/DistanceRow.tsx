import {useTranslation} from 'react-i18next';
import {usePosition} from '../../context/usePosition';
import {getDistanceM} from '../../domain/geo/geodesy';
import type {Coordinates} from '../../models/coordinates';
import type {Range} from '../../models/target';
import {useDistanceFormatter} from '../../utils/useDistanceFormatter';
import DetailRow from './DetailRow';

type DistanceRowProps = {
  to: Coordinates;
  /** The reticle's range. Without it, the distance is taken from the GPS position. */
  range?: Range;
};

const DistanceRow = ({to, range}: DistanceRowProps) => {
  const {t} = useTranslation();
  const position = usePosition();
  const formatDistance = useDistanceFormatter();

  const getDistanceText = (): string => {
    if (range) {
      const method = t(`common.rangeMethod.${range.method}`);
      return `${formatDistance(range.distanceM)} · ${method}`;
    }
    return position
      ? formatDistance(getDistanceM(position, to))
      : t('address.distanceUnknown');
  };

  return <DetailRow label={t('address.distance')} value={getDistanceText()} />;
};

export default DistanceRow;
