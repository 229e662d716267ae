import {roundCoordinate} from '../../domain/osm/rings';
import type {Coordinates} from '../../models/coordinates';

/** Includes the outlying islands. */
const JAPAN_RANGES = {rep_lat: [20, 46], rep_lon: [122, 154]};

/** Pads to `digitCount`, because a spreadsheet drops leading zeros. An empty field is all zeros. */
export const parseDigits = <Column extends string>(
  row: Record<Column, string>,
  column: Column,
  digitCount: number,
): string => {
  const text = row[column];
  if (!/^\d*$/.test(text) || text.length > digitCount) {
    throw new Error(
      `${column} must be at most ${digitCount} digits, received "${text}"`,
    );
  }
  return text.padStart(digitCount, '0');
};

const parseDegrees = (
  column: keyof typeof JAPAN_RANGES,
  text: string,
): number => {
  const [min, max] = JAPAN_RANGES[column];
  const degrees = Number(text);
  if (!(degrees >= min && degrees <= max)) {
    throw new Error(
      `${column} must be a number in [${min}, ${max}], received "${text}"`,
    );
  }
  return roundCoordinate(degrees);
};

/** Null when both fields are empty. The registry's JGD2011 is WGS 84 to well within GPS error. */
export const parsePosition = ({
  rep_lat,
  rep_lon,
}: Record<keyof typeof JAPAN_RANGES, string>): Coordinates | null =>
  rep_lat || rep_lon
    ? {
        lat: parseDegrees('rep_lat', rep_lat),
        lng: parseDegrees('rep_lon', rep_lon),
      }
    : null;

/** Any date counts, in whichever form a spreadsheet has written it. */
export const parseIsAbolished = ({ablt_date}: {ablt_date: string}): boolean => {
  if (ablt_date !== '' && !/[1-9]/.test(ablt_date)) {
    throw new Error(
      `ablt_date must be empty or a date, received "${ablt_date}"`,
    );
  }
  return ablt_date !== '';
};
