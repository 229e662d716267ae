import {StyleSheet, View} from 'react-native';
import {brandColors} from '../../../assets/colors/colors';
import {radii} from '../../../assets/tokens';
import {clamp} from '../../../domain/clamp';
import type {MarkerAnchor} from '../../../domain/geo/markerPlacement';
import {useProjection} from './ProjectionContext';
import WorldMarker from './WorldMarker';

const DISC_DIAMETER_M = 0.7;
const MIN_DISC_SIZE = 14;
const MAX_DISC_SIZE = 120;

type GroundMarkerProps = {anchor: MarkerAnchor; distanceM: number};

/** A stem from `anchor` down to a disc on the ground. A bubble alone looks the same at any distance. */
const GroundMarker = ({anchor, distanceM}: GroundMarkerProps) => {
  const dpPerMeter =
    useProjection().viewport.focalLength / Math.max(distanceM, 1);
  const size = clamp(
    DISC_DIAMETER_M * dpPerMeter,
    MIN_DISC_SIZE,
    MAX_DISC_SIZE,
  );
  const stemLength = Math.max(0, anchor.heightM * dpPerMeter);

  return (
    <WorldMarker {...anchor} heightM={0} width={size} height={stemLength}>
      <View
        style={[styles.disc, {width: size, height: size, bottom: -size / 2}]}
      />
      <View style={styles.stem} />
    </WorldMarker>
  );
};

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: brandColors.onMemo,
    backgroundColor: brandColors.memo,
    transform: [{scaleY: 0.4}],
  },
  // The negative margin spans the padding of the bubble's touch target.
  stem: {flex: 1, width: 2, marginTop: -6, backgroundColor: brandColors.onMemo},
});

export default GroundMarker;
