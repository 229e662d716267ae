import {
  toCoordinates,
  type LocalFrame,
  type LocalPoint,
} from '../../domain/geo/localFrame';
import type {OsmElement, OsmTags} from '../../domain/osm/osmElement';

/** Collects elements in the form of an Overpass `out geom` reply. Ids count up from `firstId`. */
export const createOverpassWriter = (frame: LocalFrame, firstId: number) => {
  const elements: OsmElement[] = [];
  const nodeIds = new Map<string, number>();

  /** Vertices at one position share a node, as party walls do in OpenStreetMap. */
  const getNode = (point: LocalPoint) => {
    const position = toCoordinates(frame, point);
    const lat = Number(position.lat.toFixed(7));
    const lon = Number(position.lng.toFixed(7));
    const key = `${lat},${lon}`;
    const id = nodeIds.get(key) ?? firstId + nodeIds.size;
    nodeIds.set(key, id);
    return {id, lat, lon};
  };

  return {
    elements,
    addNode: (point: LocalPoint, tags: OsmTags): void => {
      elements.push({type: 'node', ...getNode(point), tags});
    },
    addWay: (points: LocalPoint[], tags: OsmTags): void => {
      const nodes = points.map(getNode);
      elements.push({
        type: 'way',
        id: firstId + elements.length,
        nodes: nodes.map(({id}) => id),
        geometry: nodes.map(({lat, lon}) => ({lat, lon})),
        tags,
      });
    },
  };
};

export type OverpassWriter = ReturnType<typeof createOverpassWriter>;

/** The closed ring of the north-aligned rectangle between two opposite corners. */
export const createRectangle = (
  first: LocalPoint,
  second: LocalPoint,
): LocalPoint[] => [
  first,
  {east: second.east, north: first.north},
  second,
  {east: first.east, north: second.north},
  first,
];
