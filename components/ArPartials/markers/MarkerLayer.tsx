import {useMemo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';
import type {Viewport} from '../../../domain/geo/projection';
import type {Coordinates} from '../../../models/coordinates';
import type {Orientation} from '../../../models/sensors';
import {useViewerPose} from '../hooks/useViewerPose';
import {ProjectionContext} from './ProjectionContext';

type MarkerLayerProps = {
  orientation: SharedValue<Orientation | null>;
  position: Coordinates;
  viewport: Viewport;
  children: ReactNode;
};

/** Gives the WorldMarkers among its descendants their projection. */
const MarkerLayer = ({
  orientation,
  position,
  viewport,
  children,
}: MarkerLayerProps) => {
  const pose = useViewerPose(orientation, position);
  const projection = useMemo(() => ({pose, viewport}), [pose, viewport]);

  return (
    <View style={styles.layer}>
      <ProjectionContext value={projection}>{children}</ProjectionContext>
    </View>
  );
};

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
});

export default MarkerLayer;
