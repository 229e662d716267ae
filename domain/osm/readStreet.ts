import type {Street} from '../../models/tile';
import {getElementId, type OsmElement} from './osmElement';
import {flattenGeometry} from './rings';

const ROAD_PATTERN =
  /^((motorway|trunk|primary|secondary|tertiary)(_link)?|unclassified|residential|living_street|busway|road)$/;
const SERVICE_PATTERN = /^(service|track)$/;
const PATH_PATTERN = /^(footway|path|cycleway|bridleway|steps)$/;

const getStreetKind = ({tags}: OsmElement): Street['kind'] | null => {
  const {highway = ''} = tags;
  if (highway === 'pedestrian') {
    // An area is the edge of a square, not a centre line.
    return tags.area === 'yes' ? 'path' : 'road';
  }
  if (ROAD_PATTERN.test(highway)) {
    return 'road';
  }
  if (SERVICE_PATTERN.test(highway)) {
    return 'service';
  }
  return PATH_PATTERN.test(highway) ? 'path' : null;
};

/** Null unless the element is a road or a path in the open air. */
export const readStreet = (element: OsmElement): Street | null => {
  const {highway, tunnel, indoor, name} = element.tags;
  if (
    element.type !== 'way' ||
    !highway ||
    tunnel === 'yes' ||
    indoor === 'yes'
  ) {
    return null;
  }
  const kind = getStreetKind(element);
  const path = flattenGeometry(element.geometry);
  return kind && path.length >= 4
    ? {id: getElementId(element), name, kind, path}
    : null;
};
