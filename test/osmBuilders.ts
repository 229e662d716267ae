import {readOsmElements} from '../domain/osm/readOsmElements';
import {offsetFromOrigin} from './builders';

/** Positions are `[east, north]` in metres from ORIGIN, which is in Bristol. */
const buildGeometry = positions =>
  positions.map(([east, north]) => {
    const {lat, lng} = offsetFromOrigin(east, north);
    return {lat, lon: lng};
  });

export const buildAddressTags = (houseNumber, street = 'Oak Street') => ({
  'addr:housenumber': houseNumber,
  'addr:street': street,
});

export const buildNode = (id, position, tags = {}) => ({
  type: 'node',
  id,
  ...buildGeometry([position])[0],
  tags,
});

export const buildWay = (id, positions, tags = {}, nodes = []) => ({
  type: 'way',
  id,
  nodes,
  geometry: buildGeometry(positions),
  tags,
});

/** The closed ring of a square, from its south-west corner. */
export const buildSquare = ([east, north], sizeM = 10) => [
  [east, north],
  [east + sizeM, north],
  [east + sizeM, north + sizeM],
  [east, north + sizeM],
  [east, north],
];

/** A 10 m square building. */
export const buildBuilding = (id, corner, tags = {}) =>
  buildWay(id, buildSquare(corner), {building: 'yes', ...tags});

/** Each member is `[role, positions]`. */
export const buildMultipolygon = (id, members, tags = {}) => ({
  type: 'relation',
  id,
  members: members.map(([role, positions], index) => ({
    type: 'way',
    ref: 1000 + index,
    role,
    geometry: buildGeometry(positions),
  })),
  tags: {type: 'multipolygon', building: 'yes', ...tags},
});

export const readElements = (...elements) =>
  readOsmElements(elements, '2027-01-01T00:00:00.000Z');

export const listTitles = points =>
  points.map(({shortAddress}) => shortAddress).sort();
