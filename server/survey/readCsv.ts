import {createFileError, getErrorMessage} from '../errors';
import {readCsvRecords} from './readCsvRecords';

const hasValue = (field: string): boolean => field.trim() !== '';

const findColumnIndexes = (
  header: string[],
  columns: readonly string[],
): number[] => {
  const names = header.map(name =>
    name.trim().toLowerCase().replace(/[ -]/g, '_'),
  );
  const missingColumns = columns.filter(column => !names.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(
      `expected a header with ${missingColumns.join(', ')}, received "${header
        .join()
        .slice(0, 60)}"`,
    );
  }
  return columns.map(column => names.indexOf(column));
};

/** Streams the rows of a CSV file by header name. Rows without any value are skipped. */
export async function* readCsv<Column extends string, Result>(
  path: string,
  columns: readonly Column[],
  parseRow: (row: Record<Column, string>) => Result,
): AsyncGenerator<Result> {
  let header: {indexes: number[]; fieldCount: number} | undefined;
  let rowNumber = 0;

  const parseRecord = (
    fields: string[],
    {indexes, fieldCount}: NonNullable<typeof header>,
  ) => {
    try {
      if (
        fields.length < fieldCount ||
        fields.slice(fieldCount).some(hasValue)
      ) {
        throw new Error(
          `expected ${fieldCount} fields, received ${fields.length}; the file is truncated or malformed`,
        );
      }
      const row = {} as Record<Column, string>;
      columns.forEach(
        (column, index) => (row[column] = fields[indexes[index]].trim()),
      );
      return parseRow(row);
    } catch (error) {
      throw new Error(`row ${rowNumber}: ${getErrorMessage(error)}`);
    }
  };

  try {
    for await (const fields of readCsvRecords(path)) {
      rowNumber++;
      if (!fields.some(hasValue)) {
        continue;
      }
      if (header) {
        yield parseRecord(fields, header);
      } else {
        header = {
          indexes: findColumnIndexes(fields, columns),
          fieldCount: fields.findLastIndex(hasValue) + 1,
        };
      }
    }
  } catch (error) {
    throw createFileError(path, error);
  }
}
