import type {OsmElement, OsmVertex} from '../../domain/osm/osmElement';

const MEMBER_TYPES: Record<string, string> = {
  n: 'node',
  w: 'way',
  r: 'relation',
};

/** OPL writes a special character as its hexadecimal code point between percent signs. */
const unescapeText = (text: string): string =>
  text.replace(/%([0-9a-f]+)%/g, (_match, hex: string) =>
    String.fromCodePoint(parseInt(hex, 16)),
  );

const splitList = (text = ''): string[] => (text === '' ? [] : text.split(','));

/** `n12x1.5y47.9`; the coordinates are empty for a node that the extract lacks. */
const parseWayNode = (text: string): {id: number; vertex: OsmVertex | null} => {
  const [, id, lon, lat] = text.split(/[nxy]/);
  return {
    id: Number(id),
    vertex: lon && lat ? {lat: Number(lat), lon: Number(lon)} : null,
  };
};

/** `w12@outer`. */
const parseMember = (text: string) => {
  const [id, role] = text.split('@');
  return {
    type: MEMBER_TYPES[id[0]],
    ref: Number(id.slice(1)),
    role: unescapeText(role),
    geometry: [],
  };
};

/** Converts a line of osmium's OPL format to the form in which Overpass gives the element. */
export const parseOplLine = (line: string): OsmElement => {
  const fields = Object.fromEntries(
    line.split(' ').map(field => [field[0], field.slice(1)]),
  );
  const id = Number(fields[line[0]]);
  const tags = Object.fromEntries(
    splitList(fields.T).map(tag => tag.split('=').map(unescapeText)),
  );

  switch (line[0]) {
    case 'n':
      return {
        type: 'node',
        id,
        tags,
        lat: parseFloat(fields.y),
        lon: parseFloat(fields.x),
      };
    case 'w': {
      const wayNodes = splitList(fields.N).map(parseWayNode);
      return {
        type: 'way',
        id,
        tags,
        nodes: wayNodes.map(node => node.id),
        geometry: wayNodes.map(node => node.vertex),
      };
    }
    case 'r':
      return {
        type: 'relation',
        id,
        tags,
        members: splitList(fields.M).map(parseMember),
      };
    default:
      throw new Error(
        `Expected an OPL line of type n, w or r, received "${line}"`,
      );
  }
};
