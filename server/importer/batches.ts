import type {Client, QueryResultRow} from 'pg';
import type {ImportContext} from './runImport';

const INSERT_BATCH_SIZE = 2000;

/** Inserts objects whose keys are the columns of `table`. Returns the row count. */
export const insertRows = async (
  {client, reportProgress}: ImportContext,
  table: string,
  rows: AsyncIterable<object> | Iterable<object>,
): Promise<number> => {
  let rowCount = 0;
  let batch: object[] = [];
  const insertBatch = async () => {
    await client.query(
      `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`,
      [JSON.stringify(batch)],
    );
    rowCount += batch.length;
    batch = [];
    reportProgress(`Rows of ${table}`, rowCount);
  };

  for await (const row of rows) {
    if (batch.push(row) === INSERT_BATCH_SIZE) {
      await insertBatch();
    }
  }
  await insertBatch();
  // Autovacuum does not analyze temporary tables.
  await client.query(`ANALYZE ${table}`);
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
