import {createContext, useContext} from 'react';
import type {DerivedValue} from 'react-native-reanimated';
import type {ViewerPose} from '../../../domain/geo/markerPlacement';
import type {Viewport} from '../../../domain/geo/projection';

type Projection = {pose: DerivedValue<ViewerPose | null>; viewport: Viewport};

export const ProjectionContext = createContext<Projection | null>(null);

export const useProjection = (): Projection => {
  const projection = useContext(ProjectionContext);
  if (!projection) {
    throw new Error('useProjection was called outside ProjectionContext');
  }
  return projection;
};
