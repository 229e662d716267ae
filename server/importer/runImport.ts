import {Client} from 'pg';
import type {ImportSummary, ProgressReporter} from './progress';

export type ImportContext = {client: Client; reportProgress: ProgressReporter};

export type Importer = (context: ImportContext) => Promise<ImportSummary>;

/**
 * Runs `importer` in one transaction, so that the served data changes wholly or
 * not at all. PostgreSQL rolls back when the connection ends before the commit.
 */
export const runImport = async (
  databaseUrl: string,
  importer: Importer,
  reportProgress: ProgressReporter,
): Promise<ImportSummary> => {
  const client = new Client(databaseUrl);
  // A lost connection also rejects the next query, which reports it.
  client.on('error', () => {});
  await client.connect();
  try {
    // This lock mode waits for other imports, and does not block readers.
    await client.query('BEGIN; LOCK TABLE tiles IN EXCLUSIVE MODE');
    const summary = await importer({client, reportProgress});
    await client.query('COMMIT');
    return summary;
  } finally {
    await client.end();
  }
};
