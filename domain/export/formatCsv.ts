import type {SavedItem} from '../../models/savedItem';
import {createExportRow, type ExportRow} from './exportRow';

const COLUMNS: (keyof ExportRow)[] = [
  'type',
  'house_number',
  'address',
  'text',
  'latitude',
  'longitude',
  'source',
  'created_at',
  'updated_at',
];

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;

/** Two adjacent words, which no number, date, time or boolean contains. */
const PHRASE_PATTERN = /[a-z]{3} [a-z]{3}/i;

/**
 * Quotes alone do not stop a spreadsheet from converting `5-3` or `007`; a
 * leading tab does, and is not displayed. A formula gets an apostrophe instead,
 * which also holds in an importer that trims whitespace.
 */
const getTextPrefix = (text: string): string => {
  if (FORMULA_PATTERN.test(text)) {
    return "'";
  }
  return text === '' || PHRASE_PATTERN.test(text) ? '' : '\t';
};

const formatTextCell = (text: string): string =>
  `"${getTextPrefix(text)}${text.replace(/"/g, '""')}"`;

/**
 * CSV for a spreadsheet in the locale `languageTag`. Where the decimal separator
 * is a comma, Excel expects semicolons between cells.
 */
export const formatCsv = (items: SavedItem[], languageTag: string): string => {
  const hasDecimalComma = (0.5).toLocaleString(languageTag).includes(',');
  const delimiter = hasDecimalComma ? ';' : ',';
  const formatNumberCell = (value: number) =>
    hasDecimalComma ? String(value).replace('.', ',') : String(value);

  const lines = items.map(createExportRow).map(row => {
    const cells = {
      ...row,
      house_number: formatTextCell(row.house_number),
      address: formatTextCell(row.address),
      text: formatTextCell(row.text),
      latitude: formatNumberCell(row.latitude),
      longitude: formatNumberCell(row.longitude),
    };
    return COLUMNS.map(column => cells[column]).join(delimiter);
  });
  return BYTE_ORDER_MARK + [COLUMNS.join(delimiter), ...lines, ''].join('\r\n');
};
