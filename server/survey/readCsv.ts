import {createFileError, getErrorMessage} from '../errors';
import {readCsvRecords} from './readCsvRecords';

const hasValue = (field: string): boolean => field.trim() !== '';

/** Returns a function that selects `columns` from a record. */
const parseHeader = <Column extends string>(
  header: string[],
  columns: readonly Column[],
) => {
  const names = header.map(name =>
    name.trim().toLowerCase().replace(/[ -]/g, '_'),
  );
  const missingColumns = columns.filter(column => !names.includes(column));
  if (missingColumns.length > 0) {
    const expected = missingColumns.join(', ');
    const received = JSON.stringify(header.join().slice(0, 60));
    throw new Error(`expected a header with ${expected}, received ${received}`);
  }
  const indexes = columns.map(column => names.indexOf(column));
  const fieldCount = header.findLastIndex(hasValue) + 1;

  return (fields: string[]): Record<Column, string> => {
    if (fields.length < fieldCount || fields.slice(fieldCount).some(hasValue)) {
      throw new Error(
        `expected ${fieldCount} fields, received ${fields.length}; the file is truncated or malformed`,
      );
    }
    const row = {} as Record<Column, string>;
    columns.forEach((column, index) => {
      row[column] = fields[indexes[index]].trim();
    });
    return row;
  };
};

/** Streams the rows of a CSV file by header name. Rows without any value are skipped. */
export async function* readCsv<Column extends string, Result>(
  path: string,
  columns: readonly Column[],
  parseRow: (row: Record<Column, string>) => Result,
): AsyncGenerator<Result> {
  let selectColumns: ReturnType<typeof parseHeader<Column>> | undefined;
  let rowNumber = 0;
  for await (const records of readCsvRecords(path)) {
    for (const fields of records) {
      rowNumber++;
      if (!fields.some(hasValue)) {
        continue;
      }
      try {
        if (selectColumns) {
          yield parseRow(selectColumns(fields));
        } else {
          selectColumns = parseHeader(fields, columns);
        }
      } catch (error) {
        throw createFileError(
          path,
          `row ${rowNumber}: ${getErrorMessage(error)}`,
        );
      }
    }
  }
}
