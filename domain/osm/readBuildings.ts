import Flatbush from 'flatbush';
import type {Coordinates} from '../../models/coordinates';
import type {Outline} from '../../models/tile';
import {
  compareIds,
  getElementId,
  type OsmElement,
  type OsmNode,
  type OsmTags,
} from './osmElement';
import {getPathBounds, isInsideRings, readRings} from './rings';

const NON_VISITOR_ENTRANCES = ['no', 'exit', 'emergency', 'service', 'garage'];

/** Returns the outline that contains a position or has it as a vertex. */
export type OutlineLookup = (position: Coordinates) => Outline | undefined;

export const isEntrance = (element: OsmElement): element is OsmNode =>
  element.type === 'node' &&
  !NON_VISITOR_ENTRANCES.includes(element.tags.entrance ?? 'no');

export const isBuilding = ({building = 'no', location}: OsmTags): boolean =>
  building !== 'no' && location !== 'underground';

const hasVertex = ({rings}: Outline, {lat, lng}: Coordinates): boolean =>
  rings.some(ring =>
    ring.some((value, index) => value === lng && ring[index + 1] === lat),
  );

const createOutlineLookup = (outlines: Outline[]): OutlineLookup => {
  if (outlines.length === 0) {
    return () => undefined;
  }
  const spatialIndex = new Flatbush(outlines.length);
  for (const {rings} of outlines) {
    const {west, south, east, north} = getPathBounds(rings);
    spatialIndex.add(west, south, east, north);
  }
  spatialIndex.finish();
  return position =>
    spatialIndex
      .search(position.lng, position.lat, position.lng, position.lat)
      .map(index => outlines[index])
      .sort(compareIds)
      .find(
        outline =>
          isInsideRings(outline.rings, position) ||
          hasVertex(outline, position),
      );
};

const addEntrances = (elements: OsmElement[], findOutline: OutlineLookup) => {
  const getRank = ({tags}: OsmNode) => (tags.entrance === 'main' ? 0 : 1);
  const entrances = elements
    .filter(isEntrance)
    .filter(({tags}) => !tags['addr:housenumber'])
    .sort((a, b) => getRank(a) - getRank(b) || a.id - b.id);
  for (const {lat, lon} of entrances) {
    const outline = findOutline({lat, lng: lon});
    if (outline) {
      outline.entrances = [...(outline.entrances ?? []), lon, lat];
    }
  }
};

export const readBuildings = (elements: OsmElement[]) => {
  const outlines: Outline[] = elements
    .filter(({tags}) => isBuilding(tags))
    .map(element => ({id: getElementId(element), rings: readRings(element)}))
    .filter(({rings}) => rings.length > 0);
  const findOutline = createOutlineLookup(outlines);
  addEntrances(elements, findOutline);
  return {outlines, findOutline};
};
