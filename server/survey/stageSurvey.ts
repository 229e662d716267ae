import {readdir, stat} from 'node:fs/promises';
import {basename, join} from 'node:path';
import {createFileError} from '../errors';
import {insertRows} from '../importer/batches';
import type {ImportContext} from '../importer/runImport';
import {SURVEY_TABLES} from './surveyTables';

/** What becomes of an address id. */
export type Outcome =
  | 'served'
  | 'abolished'
  | 'noTown'
  | 'noPosition'
  | 'noAddress';

export type SurveyEdition = {
  /** The newest file's modification time, in ISO 8601. */
  fetchedAt: string;
  /** True when a file is not named as distributed, and so may hold only part of a town. */
  isExcerpt: boolean;
};

/** The registry distributes each table for the country, a prefecture or a municipality. */
const REGION_SUFFIX = /_(all|pref\d+|city\d+)\b/i;

/** The key of each table can repeat; the ORDER BY clauses choose one row regardless of file order. */
const JOIN_QUERY = `
  ANALYZE towns, addresses (id), positions (id);

  CREATE TEMPORARY TABLE unique_towns AS
  SELECT DISTINCT ON (town_id) * FROM towns
  ORDER BY town_id, is_abolished, has_house_numbers DESC, names::text;

  ALTER TABLE unique_towns ADD PRIMARY KEY (town_id);

  CREATE TEMPORARY TABLE survey_rows AS
  SELECT DISTINCT ON (id) id, town_id, block, number, lat, lng, x, y,
    CASE
      WHEN number IS NULL THEN 'noAddress'
      WHEN addresses.is_abolished OR unique_towns.is_abolished THEN 'abolished'
      WHEN town_id IS NULL THEN 'noTown'
      WHEN lat IS NULL THEN 'noPosition'
      ELSE 'served'
    END AS outcome
  FROM addresses FULL JOIN positions USING (id)
  LEFT JOIN unique_towns ON town_id = split_part(id, '/', 2)
  ORDER BY id, addresses.is_abolished, lat, lng, block, number;

  ANALYZE unique_towns, survey_rows (town_id, x, y, outcome)`;

/** Matches `mt_town.csv` and `mt_town_pref13.csv.zip`, but not the table `mt_town_pos`. */
const findTableFiles = async (
  directory: string,
  tableName: string,
): Promise<string[]> => {
  const pattern = new RegExp(
    `^${tableName}(${REGION_SUFFIX.source})?\\b.*\\.(csv|zip)$`,
    'i',
  );
  const allFileNames = await readdir(directory).catch(error => {
    throw createFileError(directory, error);
  });
  const fileNames = allFileNames.filter(fileName => pattern.test(fileName));
  if (fileNames.length === 0) {
    throw createFileError(
      directory,
      `no file such as ${tableName}.csv or ${tableName}_pref13.csv.zip`,
    );
  }
  return fileNames.map(fileName => join(directory, fileName));
};

/**
 * Fills the temporary tables unique_towns and survey_rows, which has each
 * address once, with its outcome.
 */
export const stageSurvey = async (
  context: ImportContext,
  directory: string,
): Promise<SurveyEdition> => {
  const {client, progress} = context;
  const tables = [];
  for (const table of SURVEY_TABLES) {
    tables.push({...table, paths: await findTableFiles(directory, table.name)});
  }

  let modifiedAtMs = 0;
  for (const {stagingTable, stagingColumns, readRows, paths} of tables) {
    await client.query(
      `CREATE TEMPORARY TABLE ${stagingTable} (${stagingColumns})`,
    );
    for (const path of paths) {
      progress.startStep(`Reading ${basename(path)}`);
      if ((await insertRows(context, stagingTable, readRows(path))) === 0) {
        throw createFileError(path, 'the file has no data rows');
      }
      modifiedAtMs = Math.max(modifiedAtMs, (await stat(path)).mtimeMs);
    }
  }
  progress.startStep('Joining the tables');
  await client.query(JOIN_QUERY);
  return {
    fetchedAt: new Date(modifiedAtMs).toISOString(),
    isExcerpt: tables
      .flatMap(({paths}) => paths)
      .some(path => !REGION_SUFFIX.test(basename(path))),
  };
};
