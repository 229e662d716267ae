// Metro inlines this import, so the borders are indexed at the first lookup
// and not at start-up.
import {featuresContaining, iso1A2Code} from '@rapideditor/country-coder';
import type {Coordinates} from '../../models/coordinates';

/** A cell is about 1 km wide. */
const CELLS_PER_DEGREE = 100;

/** ISO 3166-1 alpha-2; a territory such as Puerto Rico has its own code. Undefined at sea. */
export const getCountryCode = ({lat, lng}: Coordinates): string | undefined =>
  iso1A2Code([lng, lat], {level: 'territory'}) ?? undefined;

const isBorderCell = (column: number, row: number): boolean =>
  featuresContaining([
    column / CELLS_PER_DEGREE,
    row / CELLS_PER_DEGREE,
    (column + 1) / CELLS_PER_DEGREE,
    (row + 1) / CELLS_PER_DEGREE,
  ]).filter(feature => feature.geometry).length !== 1;

/** `getCountryCode` for many positions: one lookup per cell, except where a border crosses the cell. */
export const createCountryLookup = (): typeof getCountryCode => {
  const cells = new Map<string, {isBorder: boolean; countryCode?: string}>();
  return position => {
    const column = Math.floor(position.lng * CELLS_PER_DEGREE);
    const row = Math.floor(position.lat * CELLS_PER_DEGREE);
    const cellKey = `${column}/${row}`;
    let cell = cells.get(cellKey);
    if (!cell) {
      cell = {
        isBorder: isBorderCell(column, row),
        countryCode: getCountryCode(position),
      };
      cells.set(cellKey, cell);
    }
    return cell.isBorder ? getCountryCode(position) : cell.countryCode;
  };
};
