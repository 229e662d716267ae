import {joinText} from '../../domain/address/joinText';
import {getTileIndex} from '../../domain/geo/tiles';
import {parseDigits, parseIsAbolished, parsePosition} from './parseFields';
import {readCsv} from './readCsv';
import {romanizeKana} from './romanizeKana';
import type {TownNames} from './surveyPoint';

const TOWN_KEY = ['lg_code', 'machiaza_id'] as const;
const ADDRESS_KEY = [...TOWN_KEY, 'blk_id', 'rsdt_id', 'rsdt2_id'] as const;
const NAME_COLUMNS = [
  'pref',
  'county',
  'city',
  'ward',
  'oaza_cho',
  'koaza',
] as const;
const ROMANIZED_NAME_COLUMNS = NAME_COLUMNS.map(
  column => `${column}_roma` as const,
);

const parseTownId = (row: Record<(typeof TOWN_KEY)[number], string>): string =>
  parseDigits(row, 'lg_code', 6) + parseDigits(row, 'machiaza_id', 7);

/** `survey/TOWN/BLOCK/NUMBER`. */
const parseAddressId = (
  row: Record<(typeof ADDRESS_KEY)[number], string>,
): string => {
  const blockId = parseDigits(row, 'blk_id', 3);
  const numberId = parseDigits(row, 'rsdt_id', 3);
  const branchId = row.rsdt2_id && `-${parseDigits(row, 'rsdt2_id', 5)}`;
  return `survey/${parseTownId(row)}/${blockId}/${numberId}${branchId}`;
};

const readTowns = (path: string) =>
  readCsv(
    path,
    [
      ...TOWN_KEY,
      ...NAME_COLUMNS,
      ...ROMANIZED_NAME_COLUMNS,
      'oaza_cho_kana',
      'koaza_kana',
      'chome_number',
      'post_code',
      'rsdt_addr_flg',
      'ablt_date',
    ],
    row => {
      const chome = Number(parseDigits(row, 'chome_number', 2));
      const postcode =
        row.post_code &&
        parseDigits(row, 'post_code', 7).replace(/^\d{3}/, '$&-');
      const names: TownNames = {
        japanese: {
          postcode,
          chome,
          prefecture: row.pref,
          city: row.county + row.city + row.ward,
          town: row.oaza_cho + row.koaza,
        },
        romanized: {
          postcode,
          chome,
          prefecture: row.pref_roma,
          city: joinText([row.ward_roma, row.city_roma, row.county_roma], ', '),
          // The registry gives only the reading of some towns, such as 日本橋.
          town: joinText(
            [
              row.oaza_cho_roma || romanizeKana(row.oaza_cho_kana),
              row.koaza_roma || romanizeKana(row.koaza_kana),
            ],
            ' ',
          ),
        },
      };
      return {
        town_id: parseTownId(row),
        names,
        has_house_numbers: row.rsdt_addr_flg === '1',
        is_abolished: parseIsAbolished(row),
      };
    },
  );

const readAddresses = (path: string) =>
  readCsv(
    path,
    [...ADDRESS_KEY, 'blk_num', 'rsdt_num', 'rsdt_num2', 'ablt_date'],
    row => {
      if (row.rsdt_num === '') {
        throw new Error('rsdt_num is empty');
      }
      return {
        id: parseAddressId(row),
        block: row.blk_num,
        number: joinText([row.rsdt_num, row.rsdt_num2], '-'),
        is_abolished: parseIsAbolished(row),
      };
    },
  );

const readPositions = (path: string) =>
  readCsv(path, [...ADDRESS_KEY, 'rep_lon', 'rep_lat'], row => {
    const id = parseAddressId(row);
    const position = parsePosition(row);
    if (!position) {
      return {id};
    }
    const {x, y} = getTileIndex(position);
    return {id, lat: position.lat, lng: position.lng, x, y};
  });

/** The registry's three tables, and the temporary table that each is read into. */
export const SURVEY_TABLES = [
  {
    name: 'mt_town',
    readRows: readTowns,
    stagingTable: 'towns',
    stagingColumns:
      'town_id text COLLATE "C", names json, has_house_numbers boolean, is_abolished boolean',
  },
  {
    name: 'mt_rsdtdsp_rsdt',
    readRows: readAddresses,
    stagingTable: 'addresses',
    stagingColumns:
      'id text COLLATE "C", block text, number text, is_abolished boolean',
  },
  {
    name: 'mt_rsdtdsp_rsdt_pos',
    readRows: readPositions,
    stagingTable: 'positions',
    stagingColumns:
      'id text COLLATE "C", lat float8, lng float8, x integer, y integer',
  },
];
