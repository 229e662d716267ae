import {Readable} from 'node:stream';
import type {Client, QueryResultRow} from 'pg';
import type {ImportContext} from './runImport';

const INSERT_BATCH_SIZE = 2000;

type Rows = AsyncIterable<object> | Iterable<object>;

async function* groupIntoBatches(rows: Rows): AsyncGenerator<object[]> {
  let batch: object[] = [];
  for await (const row of rows) {
    if (batch.push(row) === INSERT_BATCH_SIZE) {
      yield batch;
      batch = [];
    }
  }
  yield batch;
}

/**
 * Inserts objects whose keys are the columns of `table`, and returns the row count.
 * The caller runs ANALYZE, which autovacuum does not do for a temporary table.
 */
export const insertRows = async (
  {client, progress}: ImportContext,
  table: string,
  rows: Rows,
): Promise<number> => {
  // A stream reads ahead, so the next batch is parsed during each insert.
  const batches: AsyncIterable<object[]> = Readable.from(
    groupIntoBatches(rows),
    {highWaterMark: 1},
  );
  let rowCount = 0;
  for await (const batch of batches) {
    await client.query(
      `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`,
      [JSON.stringify(batch)],
    );
    rowCount += batch.length;
    progress.addCount(batch.length);
  }
  return rowCount;
};

/** Reads a query's result through a cursor. `client` is free for other queries between batches. */
export async function* readBatches<Row extends QueryResultRow>(
  client: Client,
  query: string,
  batchSize: number,
): AsyncGenerator<Row[]> {
  await client.query(`DECLARE batches NO SCROLL CURSOR FOR ${query}`);
  while (true) {
    const {rows} = await client.query<Row>(`FETCH ${batchSize} FROM batches`);
    if (rows.length === 0) {
      break;
    }
    yield rows;
  }
  await client.query('CLOSE batches');
}
