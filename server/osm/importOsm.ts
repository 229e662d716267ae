import {stat} from 'node:fs/promises';
import {basename} from 'node:path';
import type {OsmElement} from '../../domain/osm/osmElement';
import {createFileError} from '../errors';
import {insertRows, readBatches} from '../importer/batches';
import type {ImportSummary} from '../importer/progress';
import type {ImportContext} from '../importer/runImport';
import {updateTiles} from '../importer/updateTiles';
import type {BoundaryRing} from './boundary';
import {CHUNK_SIZE, type ChunkIndex} from './chunks';
import {convertChunk, createOsmUpdate} from './convertChunk';
import {computeCoverage, type TileRun} from './coverage';
import {readPbf} from './readPbf';
import {stageElements} from './stageElements';
import {verifyExtract} from './verifyExtract';

type ChunkRow = ChunkIndex & {
  elements: OsmElement[] | null;
  coverage: TileRun[] | null;
};

/** Includes the stored tiles inside the boundary, which the extract may have emptied. */
const CHUNKS_QUERY = `
  SELECT x, y,
    -- ORDER BY rules out a hash aggregate, whose groups can grow far past work_mem.
    json_agg(element::json ORDER BY id) FILTER (WHERE element IS NOT NULL) AS elements,
    (SELECT json_agg(run) FROM extract_coverage run WHERE run.y / ${CHUNK_SIZE} = chunk.y) AS coverage
  FROM (
    SELECT x, y, id, element FROM chunk_elements JOIN osm_elements USING (id)
    UNION ALL
    SELECT x / ${CHUNK_SIZE}, y / ${CHUNK_SIZE}, NULL, NULL
    FROM tiles JOIN extract_coverage USING (y) WHERE x BETWEEN min_x AND max_x
  ) AS chunk
  GROUP BY x, y`;

const storeCoverage = async (context: ImportContext, coverage: TileRun[]) => {
  await context.client.query(`
    CREATE TEMPORARY TABLE extract_coverage (LIKE osm_coverage);
    CREATE INDEX ON extract_coverage ((y / ${CHUNK_SIZE}))`);
  await insertRows(context, 'extract_coverage', coverage);
  await context.client.query(
    `ANALYZE extract_coverage;
     INSERT INTO osm_coverage TABLE extract_coverage ON CONFLICT DO NOTHING`,
  );
};

const hasElementInCoverage = async ({
  client,
}: ImportContext): Promise<boolean> => {
  const {rowCount} = await client.query(`
    SELECT FROM chunk_elements chunk JOIN extract_coverage run ON run.y / ${CHUNK_SIZE} = chunk.y
    WHERE chunk.x BETWEEN min_x / ${CHUNK_SIZE} AND max_x / ${CHUNK_SIZE} LIMIT 1`);
  return rowCount === 1;
};

const countChunkElements = async ({client}: ImportContext): Promise<number> => {
  const {rows} = await client.query<{count: string}>(
    'SELECT count(*) FROM chunk_elements',
  );
  return Number(rows[0].count);
};

/** With an empty `boundary`, no tile counts as completely covered. */
export const importOsm = async (
  context: ImportContext,
  path: string,
  boundary: BoundaryRing[],
): Promise<ImportSummary> => {
  const {client, progress} = context;
  const coverage = computeCoverage(boundary);
  if (coverage.length > 0) {
    progress.startStep(`Checking ${basename(path)} against the boundary`);
    await verifyExtract(path, coverage);
  }
  await storeCoverage(context, coverage);

  progress.startStep(`Reading ${basename(path)}`);
  const elementCount = await stageElements(context, readPbf(path));
  if (elementCount === 0) {
    throw createFileError(path, 'the file has no address, building or street');
  }
  // Another region's boundary would replace that region with empty tiles.
  if (coverage.length > 0 && !(await hasElementInCoverage(context))) {
    throw createFileError(path, 'the file has no data inside the boundary');
  }

  const fetchedAt = (await stat(path)).mtime.toISOString();
  progress.startStep('Writing tiles', await countChunkElements(context));
  let addressCount = 0;
  for await (const [chunk] of readBatches<ChunkRow>(client, CHUNKS_QUERY, 1)) {
    const tiles = convertChunk(chunk, chunk.elements ?? [], fetchedAt);
    await updateTiles(
      client,
      tiles.map(tile => createOsmUpdate(tile, chunk.coverage ?? [])),
    );
    addressCount += tiles.reduce((sum, tile) => sum + tile.points.length, 0);
    progress.addCount(chunk.elements?.length ?? 0);
  }

  return {
    'Elements read': elementCount,
    Addresses: addressCount,
    'Tiles covered completely': coverage.reduce(
      (sum, run) => sum + run.max_x - run.min_x + 1,
      0,
    ),
  };
};
