import type {Client} from 'pg';
import {formatTileKey, type TileIndex} from '../../domain/geo/tiles';
import type {AddressPoint} from '../../models/addressPoint';
import {createFileError} from '../errors';
import {readBatches} from '../importer/batches';
import type {ImportSummary} from '../importer/progress';
import type {ImportContext} from '../importer/runImport';
import {updateTiles, type TileUpdate} from '../importer/updateTiles';
import {stageSurvey, type Outcome, type SurveyEdition} from './stageSurvey';
import {
  createSurveyPoint,
  getTownId,
  type SurveyAddress,
  type TownNames,
} from './surveyPoint';

const TILE_BATCH_SIZE = 16;

type OutcomeCounts = Record<Outcome | 'total', number>;

type TileRow = TileIndex & {
  addresses: SurveyAddress[];
  namesByTownId: Record<string, TownNames>;
  /** By address id, for each imported town that the tile has stored points of. */
  outcomesByTownId: Record<string, Record<string, Outcome>> | null;
};

/** Includes the stored tiles of the imported towns, whose points may be gone. */
const TILES_QUERY = `
  WITH imported AS (
    SELECT x, y, array_agg(DISTINCT town_id) AS town_ids,
      json_agg(json_build_array(id, block, number, lat, lng)) AS addresses
    FROM survey_rows WHERE outcome = 'served' GROUP BY x, y
  ), imported_towns AS (
    SELECT town_id, json_object_agg(id, outcome) AS outcomes
    FROM survey_rows WHERE town_id IS NOT NULL
    GROUP BY town_id HAVING bool_or(outcome IN ('served', 'abolished'))
  ), stored AS (
    SELECT x, y, json_object_agg(town_id, outcomes) AS "outcomesByTownId"
    FROM imported_towns JOIN tiles ON town_ids @> ARRAY[town_id] GROUP BY x, y
  )
  SELECT x, y, coalesce(addresses, '[]') AS addresses, "outcomesByTownId",
    (SELECT json_object_agg(town_id, names) FROM unique_towns WHERE town_id = ANY (town_ids)) AS "namesByTownId"
  FROM imported FULL JOIN stored USING (x, y)`;

const countOutcomes = async (client: Client): Promise<OutcomeCounts> => {
  const {rows} = await client.query<[string, number]>({
    rowMode: 'array',
    text: `SELECT outcome, count(*)::integer FROM survey_rows GROUP BY outcome
           UNION ALL SELECT 'total', count(*)::integer FROM addresses`,
  });
  return {
    total: 0,
    served: 0,
    abolished: 0,
    noTown: 0,
    noPosition: 0,
    noAddress: 0,
    ...Object.fromEntries(rows),
  };
};

const createSurveyUpdate = (
  {x, y, addresses, namesByTownId, outcomesByTownId}: TileRow,
  {fetchedAt, isExcerpt}: SurveyEdition,
): TileUpdate => {
  const tileKey = formatTileKey({x, y});
  const importedPoints = addresses.map(address =>
    createSurveyPoint(address, namesByTownId, tileKey, fetchedAt),
  );
  const isRetained = (point: AddressPoint) => {
    const outcomes = outcomesByTownId?.[getTownId(point)];
    if (!outcomes) {
      return true;
    }
    const outcome = outcomes[point.id];
    // A file that is truncated at the end of a row is valid CSV, so a row that
    // is missing from only one table removes nothing.
    return outcome
      ? outcome === 'noAddress' || outcome === 'noPosition'
      : isExcerpt;
  };
  return {
    x,
    y,
    updateLayers: ({osm, survey}) => ({
      osm,
      survey: survey.filter(isRetained).concat(importedPoints),
    }),
  };
};

/** Updates the points of each town that the files have addresses for. */
export const importSurvey = async (
  context: ImportContext,
  directory: string,
): Promise<ImportSummary> => {
  const {client, progress} = context;
  const edition = await stageSurvey(context, directory);
  const {total, served, abolished, noTown, noPosition, noAddress} =
    await countOutcomes(client);
  if (served === 0 && noTown + noPosition > 0) {
    throw createFileError(
      directory,
      `the tables are truncated or of different regions: ${noTown} addresses have no town and ${noPosition} have no position`,
    );
  }

  progress.startStep('Writing tiles', served);
  let tileCount = 0;
  const batches = readBatches<TileRow>(client, TILES_QUERY, TILE_BATCH_SIZE);
  for await (const rows of batches) {
    await updateTiles(
      client,
      rows.map(row => createSurveyUpdate(row, edition)),
    );
    tileCount += rows.length;
    rows.forEach(row => progress.addCount(row.addresses.length));
  }

  return {
    'Address rows': total,
    Served: served,
    'Skipped, abolished': abolished,
    'Skipped, no position': noPosition,
    'Skipped, no town': noTown,
    'Skipped, duplicate': total - served - abolished - noPosition - noTown,
    'Positions without an address row': noAddress,
    'Tiles written': tileCount,
  };
};
