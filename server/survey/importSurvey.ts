import type {Client} from 'pg';
import {formatTileKey, type TileIndex} from '../../domain/geo/tiles';
import {createFileError} from '../errors';
import {readBatches} from '../importer/batches';
import type {ImportSummary} from '../importer/progress';
import type {ImportContext} from '../importer/runImport';
import {updateTiles, type TileUpdate} from '../importer/updateTiles';
import {stageSurvey} from './stageSurvey';
import {
  createSurveyPoint,
  getTownId,
  type SurveyAddress,
  type TownNames,
} from './surveyPoint';

const TILE_BATCH_SIZE = 16;

type OutcomeCounts = Record<
  'total' | 'served' | 'abolished' | 'noTown' | 'noPosition',
  number
>;

type TileRow = TileIndex & {
  addresses: SurveyAddress[];
  namesByTownId: Record<string, TownNames>;
};

const REPLACED_TOWNS_QUERY =
  "SELECT DISTINCT town_id FROM survey_rows WHERE outcome IN ('served', 'abolished')";

/** Includes the stored tiles of the replaced towns, whose points may be gone. */
const TILES_QUERY = `
  SELECT x, y, coalesce(addresses, '[]') AS addresses,
    (SELECT json_object_agg(town_id, names) FROM unique_towns WHERE town_id = ANY (town_ids)) AS "namesByTownId"
  FROM (
    SELECT x, y, array_agg(DISTINCT town_id) AS town_ids,
      json_agg(json_build_array(id, block, number, lat, lng)) AS addresses
    FROM survey_rows WHERE outcome = 'served' GROUP BY x, y
  ) AS imported
  FULL JOIN (SELECT x, y FROM tiles WHERE town_ids && ARRAY(${REPLACED_TOWNS_QUERY})) AS stored USING (x, y)`;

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
    ...Object.fromEntries(rows),
  };
};

const createSurveyUpdate = (
  {x, y, addresses, namesByTownId}: TileRow,
  replacedTownIds: Set<string>,
  fetchedAt: string,
): TileUpdate => {
  const tileKey = formatTileKey({x, y});
  const importedPoints = addresses.map(address =>
    createSurveyPoint(address, namesByTownId, tileKey, fetchedAt),
  );
  return {
    x,
    y,
    updateLayers: ({osm, survey}) => ({
      osm,
      survey: survey
        .filter(point => !replacedTownIds.has(getTownId(point)))
        .concat(importedPoints),
    }),
  };
};

/** Replaces the points of each town that the files have addresses for. */
export const importSurvey = async (
  context: ImportContext,
  directory: string,
): Promise<ImportSummary> => {
  const {client, reportProgress} = context;
  const fetchedAt = (await stageSurvey(context, directory)).toISOString();
  const {total, served, abolished, noTown, noPosition} = await countOutcomes(
    client,
  );
  if (served === 0 && noTown + noPosition > 0) {
    throw createFileError(
      directory,
      `the tables are of different regions: ${noTown} addresses have no town and ${noPosition} have no position`,
    );
  }

  const towns = await client.query<{town_id: string}>(REPLACED_TOWNS_QUERY);
  const replacedTownIds = new Set(towns.rows.map(row => row.town_id));
  let tileCount = 0;
  for await (const rows of readBatches<TileRow>(
    client,
    TILES_QUERY,
    TILE_BATCH_SIZE,
  )) {
    await updateTiles(
      client,
      rows.map(row => createSurveyUpdate(row, replacedTownIds, fetchedAt)),
    );
    tileCount += rows.length;
    reportProgress('Tiles written', tileCount);
  }

  return {
    'Address rows': total,
    Served: served,
    'Skipped, abolished': abolished,
    'Skipped, no position': noPosition,
    'Skipped, no town': noTown,
    'Skipped, duplicate': total - served - abolished - noPosition - noTown,
    'Tiles written': tileCount,
  };
};
