import {StyleSheet} from 'react-native';
import {useDistanceFormatter} from '../../utils/useDistanceFormatter';
import {
  useDistanceM,
  type DistanceTarget,
} from '../AddressDetailPartials/useDistanceM';
import AppText from '../Reusable/AppText';

type DistanceTextProps = {to: DistanceTarget};

/** A component of its own, so that a GPS fix renders only this text again. */
const DistanceText = ({to}: DistanceTextProps) => {
  const distanceM = useDistanceM(to);
  const formatDistance = useDistanceFormatter();

  return (
    distanceM !== null && (
      <AppText variant="small" isMuted isNumeric style={styles.distance}>
        {formatDistance(distanceM)}
      </AppText>
    )
  );
};

const styles = StyleSheet.create({distance: {flexShrink: 0}});

export default DistanceText;
