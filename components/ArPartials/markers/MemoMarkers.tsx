import {useNavigation} from '@react-navigation/native';
import {Fragment, memo} from 'react';
import {layoutMemos} from '../../../domain/layoutMemos';
import type {Coordinates} from '../../../models/coordinates';
import {useStoreSelector} from '../../../redux/hooks/storeHooks';
import {selectAllMemos} from '../../../redux/slices/memosSlice';
import GroundMarker from './GroundMarker';
import MemoMarker, {MEMO_MARKER_SIZE} from './MemoMarker';
import {useProjection} from './ProjectionContext';

const PREVIEW_ID = 'preview';

type MemoMarkersProps = {position: Coordinates};

const MemoMarkers = ({position}: MemoMarkersProps) => {
  const navigation = useNavigation();
  const {viewport} = useProjection();
  const {radiusM, eyeHeightM} = useStoreSelector(state => state.settings);
  const memos = useStoreSelector(selectAllMemos);
  const preview = useStoreSelector(state => state.ar.memoPreview);
  const destinationId = useStoreSelector(({ar}) =>
    ar.destination?.kind === 'memo' ? ar.destination.memoId : null,
  );

  const placements = layoutMemos(
    preview ? [{...preview, id: PREVIEW_ID}, ...memos] : memos,
    {
      position,
      radiusM,
      eyeHeightM,
      focalLength: viewport.focalLength,
      markerSize: MEMO_MARKER_SIZE,
      priorityId: preview ? PREVIEW_ID : destinationId,
    },
  );

  return placements.map(({id, text, anchor, distanceM}) =>
    id === PREVIEW_ID ? (
      // A new key mounts the markers at each distance, so that the stem and the disc stay joined.
      <Fragment key={`${anchor.lat},${anchor.lng}`}>
        <GroundMarker anchor={anchor} distanceM={distanceM} />
        <MemoMarker anchor={anchor} text={text} />
      </Fragment>
    ) : (
      <MemoMarker
        key={id}
        anchor={anchor}
        text={text}
        onPress={() => navigation.navigate('MemoEditor', {memoId: id})}
      />
    ),
  );
};

export default memo(MemoMarkers);
