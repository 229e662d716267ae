import {Client} from 'pg';
import type {ImportSummary, Progress} from './progress';

export type ImportContext = {client: Client; progress: Progress};

export type Importer = (context: ImportContext) => Promise<ImportSummary>;

const BEGIN_QUERY = `
  BEGIN;
  -- This mode waits for other imports, and does not block readers.
  LOCK TABLE tiles IN EXCLUSIVE MODE;
  SET LOCAL work_mem = '32MB';
  -- Every cursor is read to its end.
  SET LOCAL cursor_tuple_fraction = 1;
  -- Compiling these queries takes longer than it saves.
  SET LOCAL jit = off`;

/**
 * Runs `importer` in one transaction, so that the served data changes wholly or
 * not at all. PostgreSQL rolls back when the connection ends before the commit.
 */
export const runImport = async (
  databaseUrl: string,
  importer: Importer,
  progress: Progress,
): Promise<ImportSummary> => {
  const client = new Client(databaseUrl);
  // A lost connection also rejects the next query, which reports it.
  client.on('error', () => {});
  await client.connect();
  try {
    progress.startStep('Acquiring the import lock');
    await client.query(BEGIN_QUERY);
    const summary = await importer({client, progress});
    await client.query('COMMIT');
    return summary;
  } finally {
    await client.end();
  }
};
