import {memo, useRef, useState} from 'react';
import {Platform, View, type LayoutRectangle} from 'react-native';
import {Marker, type MapMarker as MarkerHandle} from 'react-native-maps';
import type {MapMarker} from '../../interfaces/mapSurface';
import RotatingMarker from './RotatingMarker';

type NativeMarkerProps = {marker: MapMarker};

const NativeMarker = ({
  marker: {position, content, anchor, zIndex, rotationDeg, button},
}: NativeMarkerProps) => {
  const handle = useRef<MarkerHandle>(null);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);

  const placementProps = {
    coordinate: {latitude: position.lat, longitude: position.lng},
    zIndex,
    // Google Maps reads `anchor`, and Apple Maps `centerOffset`.
    anchor,
    centerOffset: {
      x: (0.5 - anchor.x) * (layout?.width ?? 0),
      y: (0.5 - anchor.y) * (layout?.height ?? 0),
    },
    // Android draws the content to a bitmap repeatedly, and once more when this ends.
    tracksViewChanges: layout === null,
  };
  const contentView = (
    <View
      collapsable={false}
      accessible={button !== undefined}
      role={button && 'button'}
      aria-label={button?.label}
      onAccessibilityTap={button?.onPress}
      onLayout={({nativeEvent}) => setLayout(nativeEvent.layout)}>
      {content}
    </View>
  );

  if (rotationDeg) {
    return (
      <RotatingMarker {...placementProps} rotationDeg={rotationDeg}>
        {contentView}
      </RotatingMarker>
    );
  }
  return (
    <Marker
      {...placementProps}
      ref={handle}
      // TalkBack reads only a marker's title, for which a press also opens a callout.
      title={Platform.OS === 'android' ? button?.label : undefined}
      onPress={() => {
        handle.current?.hideCallout();
        button?.onPress();
      }}>
      {contentView}
    </Marker>
  );
};

export default memo(NativeMarker);
