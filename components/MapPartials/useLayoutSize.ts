import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {MapSize} from '../../domain/map/worldCamera';

/** `size` is null until the view that has `onLayout` is laid out, and while it has no area. */
export const useLayoutSize = () => {
  const [size, setSize] = useState<MapSize | null>(null);

  const onLayout = ({nativeEvent}: LayoutChangeEvent) => {
    const {width, height} = nativeEvent.layout;
    if (width !== size?.width || height !== size?.height) {
      setSize(width > 0 && height > 0 ? {width, height} : null);
    }
  };

  return {size, onLayout};
};
