import type {Bounds} from '../../models/coordinates';
import {getTileBounds} from '../geo/tiles';

/**
 * As a fraction of the tile's width, about 20 m. Duplicates on both sides of a
 * tile edge are then merged in the same way whichever tile is requested.
 */
const MARGIN_RATIO = 0.05;

type OsmFeature = {type: 'node' | 'way' | 'relation' | 'nwr'; key: string};

/** The elements that `readOsmElements` uses, besides `associatedStreet` relations. */
export const OSM_FEATURES: OsmFeature[] = [
  {type: 'nwr', key: 'addr:housenumber'},
  {type: 'nwr', key: 'addr:housename'},
  {type: 'way', key: 'addr:interpolation'},
  {type: 'way', key: 'building'},
  {type: 'relation', key: 'building'},
  {type: 'node', key: 'entrance'},
  {type: 'way', key: 'highway'},
];

const FEATURE_SELECTORS = OSM_FEATURES.map(
  ({type, key}) => `${type}["${key}"]`,
);

const getQueryBounds = (tileKey: string): Bounds => {
  const {west, south, east, north} = getTileBounds(tileKey);
  const lngMargin = (east - west) * MARGIN_RATIO;
  const latMargin = (north - south) * MARGIN_RATIO;
  return {
    west: Math.max(west - lngMargin, -180),
    south: south - latMargin,
    east: Math.min(east + lngMargin, 180),
    north: north + latMargin,
  };
};

const createUnion = (selectors: string[], tileKeys: string[]): string => {
  const statements = tileKeys.flatMap(tileKey => {
    const {west, south, east, north} = getQueryBounds(tileKey);
    const box = [south, west, north, east].map(degrees => degrees.toFixed(7));
    return selectors.map(selector => `${selector}(${box.join(',')});`);
  });
  return `(${statements.join('')})`;
};

/** Overpass QL for everything that `readOsmElements` uses in whole tiles. */
export const createOverpassQuery = (
  tileKeys: string[],
  timeoutS: number,
): string =>
  [
    `[out:json][timeout:${timeoutS}];`,
    `${createUnion(FEATURE_SELECTORS, tileKeys)}->.features;`,
    // The numbered ends of an interpolation line can be outside the tiles.
    'way.features["addr:interpolation"]->.lines;',
    '(.features;node(w.lines)["addr:housenumber"];);',
    'out geom qt;',
    // Only the member ids are needed, not the geometry of a whole street.
    `${createUnion(['relation["type"="associatedStreet"]'], tileKeys)};`,
    'out body qt;',
  ].join('\n');
