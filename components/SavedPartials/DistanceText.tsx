import {StyleSheet} from 'react-native';
import {usePosition} from '../../context/usePosition';
import {getDistanceM} from '../../domain/geo/geodesy';
import type {Coordinates} from '../../models/coordinates';
import {useDistanceFormatter} from '../../utils/useDistanceFormatter';
import AppText from '../Reusable/AppText';

type DistanceTextProps = {to: Coordinates};

/** A component of its own, so that a GPS fix renders only this text again. */
const DistanceText = ({to}: DistanceTextProps) => {
  const position = usePosition();
  const formatDistance = useDistanceFormatter();

  return (
    position && (
      <AppText variant="small" isMuted isNumeric style={styles.distance}>
        {formatDistance(getDistanceM(position, to))}
      </AppText>
    )
  );
};

const styles = StyleSheet.create({distance: {flexShrink: 0}});

export default DistanceText;
