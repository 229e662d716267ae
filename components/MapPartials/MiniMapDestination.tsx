import ArrowIcon from 'lucide-static/icons/arrow-up.svg';
import FlagIcon from 'lucide-static/icons/flag.svg';
import {StyleSheet, View} from 'react-native';
import {brandColors} from '../../assets/colors/colors';
import {describeDestination} from '../../domain/describeDestination';
import {getVectorBearingDeg} from '../../domain/geo/angles';
import {getPositionOffset, type MapCamera} from '../../domain/map/mapCamera';
import {useStoreSelector} from '../../redux/hooks/storeHooks';
import Icon from '../Reusable/Icon';

const DIAMETER = 20;
/** From the edge to the mark's centre, which keeps it inside the rounded corners. */
const EDGE_INSET = 13;

type MiniMapDestinationProps = {camera: MapCamera; sideLength: number};

/** Marks the destination, or points to it from the edge when it is beyond the map. */
const MiniMapDestination = ({camera, sideLength}: MiniMapDestinationProps) => {
  const destination = useStoreSelector(state => state.ar.destination);
  if (!destination) {
    return null;
  }

  const {x, y} = getPositionOffset(
    camera,
    describeDestination(destination).position,
  );
  const maxOffset = sideLength / 2 - EDGE_INSET;
  const scale = Math.min(1, maxOffset / Math.max(Math.abs(x), Math.abs(y)));
  const isBeyondEdge = scale < 1;
  const rotationDeg = isBeyondEdge ? Math.round(getVectorBearingDeg(x, -y)) : 0;

  return (
    <View
      testID="mini-map-destination"
      style={[
        styles.mark,
        {
          left: Math.round((sideLength - DIAMETER) / 2 + x * scale),
          top: Math.round((sideLength - DIAMETER) / 2 + y * scale),
          transform: [{rotate: `${rotationDeg}deg`}],
        },
      ]}>
      <Icon
        source={isBeyondEdge ? ArrowIcon : FlagIcon}
        size={12}
        color={brandColors.onHighlight}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DIAMETER / 2,
    borderWidth: 1.5,
    borderColor: brandColors.onHighlight,
    backgroundColor: brandColors.highlight,
  },
});

export default MiniMapDestination;
