import {memo} from 'react';
import {getPlateText} from '../../../domain/address/addressText';
import type {AddressPoint} from '../../../models/addressPoint';
import {useStoreSelector} from '../../../redux/hooks/storeHooks';
import {selectBookmarksByAddressPointId} from '../../../redux/slices/bookmarksSlice';
import type {ArLabel} from '../hooks/useLabels';
import PlateMarker from './PlateMarker';

type LabelMarkerProps = ArLabel & {
  isRemoved?: boolean;
  onPress(point: AddressPoint): void;
};

const LabelMarker = ({
  point,
  isRemoved,
  onPress,
  ...label
}: LabelMarkerProps) => {
  const isBookmarked = useStoreSelector(state =>
    selectBookmarksByAddressPointId(state).has(point.id),
  );

  return (
    <PlateMarker
      {...label}
      text={getPlateText(point)}
      isBookmarked={isBookmarked}
      fade={isRemoved ? 'out' : 'in'}
      onPress={() => onPress(point)}
    />
  );
};

export default memo(LabelMarker);
