import {formatJapaneseAddress} from '../../domain/address/formatJapaneseAddress';
import {toCoordinates, type LocalPoint} from '../../domain/geo/localFrame';
import {getTileKey} from '../../domain/geo/tiles';
import type {OsmElement} from '../../domain/osm/osmElement';
import type {AddressPoint} from '../../models/addressPoint';
import {createOverpassWriter, createRectangle} from './overpassWriter';
import {TOKYO_FRAME} from './poses';

const TOWN = {prefecture: '東京都', city: '中央区', town: '八重洲', chome: 1};
const ROMANIZED_TOWN = {
  prefecture: 'Tokyo',
  city: 'Chuo-ku',
  town: 'Yaesu',
  chome: 1,
};

// A block is four lots wide and two deep.
const LOT_SIZE_M = 13;
const LOT_COLUMNS = [0, 1, 2, 3];
const LOT_ROWS = [0, 1];
const LOT_MARGIN = 0.03;
const ROAD_WIDTH = 1;

/** The south-west corner of each block, in lots. */
const BLOCKS = [0, 1, 2, 3, 4, 5, 6, 7, 8].map(index => ({
  block: String(index + 1),
  x: ((index % 3) - 1) * (LOT_COLUMNS.length + ROAD_WIDTH),
  y: (1 - Math.floor(index / 3)) * (LOT_ROWS.length + ROAD_WIDTH),
}));

/** The middle of each frontage, in lots, clockwise from the north-west corner. */
const FRONTAGES = [
  ...[0.5, 1.5, 2.5, 3.5].map(x => [x, 2]),
  ...[1.5, 0.5].map(y => [4, y]),
  ...[3.5, 2.5, 1.5, 0.5].map(x => [x, 0]),
  ...[0.5, 1.5].map(y => [0, y]),
];

const convertLotsToPoint = (x: number, y: number): LocalPoint => ({
  east: x * LOT_SIZE_M,
  north: y * LOT_SIZE_M,
});

/** Invented blocks at real coordinates in Tokyo. No building has an address of its own. */
export const createTokyoElements = (): OsmElement[] => {
  const {elements, addWay} = createOverpassWriter(TOKYO_FRAME, 30000);
  const roadTags = {highway: 'unclassified'};
  for (const x of [-5.5, -0.5, 4.5, 9.5]) {
    addWay([convertLotsToPoint(x, -3.5), convertLotsToPoint(x, 5.5)], roadTags);
  }
  for (const y of [-3.5, -0.5, 2.5, 5.5]) {
    addWay([convertLotsToPoint(-5.5, y), convertLotsToPoint(9.5, y)], roadTags);
  }
  const lots = BLOCKS.flatMap(({x, y}) =>
    LOT_COLUMNS.flatMap(column => LOT_ROWS.map(row => [x + column, y + row])),
  );
  for (const [x, y] of lots) {
    addWay(
      createRectangle(
        convertLotsToPoint(x + LOT_MARGIN, y + LOT_MARGIN),
        convertLotsToPoint(x + 1 - LOT_MARGIN, y + 1 - LOT_MARGIN),
      ),
      {building: 'commercial'},
    );
  }
  return elements;
};

/** Frontage numbers on the edge of each block, as Japan's address registry records them. */
export const createSurveyPoints = (fetchedAt: string): AddressPoint[] =>
  BLOCKS.flatMap(({block, x, y}) =>
    FRONTAGES.map(([offsetX, offsetY], index) => {
      const number = String(index + 1);
      const position = toCoordinates(
        TOKYO_FRAME,
        convertLotsToPoint(x + offsetX, y + offsetY),
      );
      const blockId = `yaesu-1/${block}`;
      return {
        id: `survey/${blockId}/${number}`,
        ...position,
        ...formatJapaneseAddress({...TOWN, block, number}),
        romanizedAddress: formatJapaneseAddress({
          ...ROMANIZED_TOWN,
          block,
          number,
        }).fullAddress,
        blockId,
        source: 'survey',
        fetchedAt,
        tileKey: getTileKey(position),
      };
    }),
  );
