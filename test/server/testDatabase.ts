import {execFileSync} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {Client} from 'pg';
import {createServer} from '../../server/http/createServer';
import {createProgress} from '../../server/importer/progress';
import {runImport} from '../../server/importer/runImport';
import {updateTiles} from '../../server/importer/updateTiles';
import {parseTileKey} from '../../domain/geo/tiles';

const {TEST_DATABASE_URL} = process.env;

const runQuery = async (databaseUrl, text) => {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
};

const createTestDatabase = () => {
  const name = `doorplate_test_${randomBytes(6).toString('hex')}`;
  const url = Object.assign(new URL(TEST_DATABASE_URL ?? 'postgres://'), {
    pathname: name,
  }).href;

  const database = {
    name,
    url,
    query: text => runQuery(url, text),
    runImporter: importer =>
      runImport(
        url,
        importer,
        createProgress(() => {}),
      ),
    /** Stores each tile as completely covered by OpenStreetMap data. */
    storeTiles: tiles =>
      database.runImporter(async ({client}) => {
        for (const tile of tiles) {
          const {x, y} = parseTileKey(tile.tileKey);
          await client.query('INSERT INTO osm_coverage VALUES ($1, $2, $2)', [
            y,
            x,
          ]);
          await updateTiles(client, [
            {x, y, updateLayers: () => ({osm: tile, survey: []})},
          ]);
        }
      }),
    /** The tile that a newly started server serves; null for a 404. */
    requestTile: async tileKey => {
      const server = createServer(url, false);
      const response = await server.inject(`/tiles/${tileKey}`);
      await server.close();
      return response.statusCode === 404 ? null : response.json();
    },
    readAllRows: () => runQuery(url, 'SELECT * FROM tiles ORDER BY x, y'),
    setAvailability: isAvailable =>
      runQuery(
        TEST_DATABASE_URL,
        `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAvailable};
         SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}'`,
      ),
  };
  return database;
};

/** Gives each test an empty, migrated database. Skipped without TEST_DATABASE_URL. */
export const describeWithDatabase = (title, defineTests) =>
  (TEST_DATABASE_URL ? describe : describe.skip)(title, () => {
    const database = createTestDatabase();

    beforeAll(async () => {
      await runQuery(
        TEST_DATABASE_URL,
        `CREATE DATABASE ${database.name} TEMPLATE template0 ENCODING 'UTF8'`,
      );
      execFileSync(
        process.execPath,
        [
          'node_modules/node-pg-migrate/bin/node-pg-migrate.js',
          'up',
          '-m',
          'server/migrations',
          '-t',
          'migrations',
        ],
        {
          env: {...process.env, DATABASE_URL: database.url},
        },
      );
    });
    beforeEach(() => database.query('TRUNCATE tiles, osm_coverage'));
    afterAll(() =>
      runQuery(TEST_DATABASE_URL, `DROP DATABASE ${database.name} (FORCE)`),
    );

    defineTests(database);
  });
