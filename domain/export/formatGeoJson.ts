import type {SavedItem} from '../../models/savedItem';
import {createExportRow} from './exportRow';

const createFeature = (item: SavedItem) => {
  const {latitude, longitude, ...properties} = createExportRow(item);
  return {
    type: 'Feature',
    id: item.id,
    geometry: {type: 'Point', coordinates: [longitude, latitude]},
    properties,
  };
};

/** An RFC 7946 FeatureCollection of points. */
export const formatGeoJson = (items: SavedItem[]): string =>
  JSON.stringify({
    type: 'FeatureCollection',
    features: items.map(createFeature),
  });
