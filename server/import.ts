import {join, resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {runner as runMigrations} from 'node-pg-migrate';
import {getDatabaseUrl} from './environment';
import {exitWithError, getErrorMessage} from './errors';
import {createProgress, formatSummary} from './importer/progress';
import {runImport, type Importer} from './importer/runImport';
import {
  parseBoundingBox,
  readPolyFile,
  type BoundaryRing,
} from './osm/boundary';
import {importSurvey} from './survey/importSurvey';

const USAGE = `Usage:
  npm run server:import -- osm FILE.osm.pbf [--boundary FILE.poly | --bbox=WEST,SOUTH,EAST,NORTH]
  npm run server:import -- survey DIRECTORY`;

/** npm runs a script in the project's root, and sets INIT_CWD to the caller's directory. */
const resolveArgumentPath = (path: string): string =>
  resolve(process.env.INIT_CWD ?? '.', path);

const readBoundary = async (options: {
  boundary?: string;
  bbox?: string;
}): Promise<BoundaryRing[]> => {
  if (options.boundary !== undefined) {
    return readPolyFile(resolveArgumentPath(options.boundary));
  }
  if (options.bbox !== undefined) {
    return [parseBoundingBox(options.bbox)];
  }
  console.error(
    'Without --boundary or --bbox every tile is served as partial, and the app completes it from Overpass.',
  );
  return [];
};

const selectImporter = async (): Promise<Importer> => {
  const {positionals, values} = parseArgs({
    allowPositionals: true,
    options: {
      boundary: {type: 'string'},
      bbox: {type: 'string'},
      help: {type: 'boolean'},
    },
  });
  if (values.help || positionals.length !== 2) {
    throw new Error(USAGE);
  }
  const source = positionals[0];
  const path = resolveArgumentPath(positionals[1]);
  const optionCount = Object.keys(values).length;
  if (source === 'survey' && optionCount === 0) {
    return context => importSurvey(context, path);
  }
  if (source === 'osm' && optionCount <= 1) {
    const boundary = await readBoundary(values);
    // Loaded on demand, because it indexes the borders of every country.
    const {importOsm} = await import('./osm/importOsm');
    return context => importOsm(context, path, boundary);
  }
  throw new Error(USAGE);
};

const applyMigrations = async (databaseUrl: string) => {
  const ignoreMessage = () => {};
  const migrations = await runMigrations({
    databaseUrl,
    dir: join(__dirname, 'migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    // The runner throws each error that it logs.
    logger: {info: ignoreMessage, warn: console.error, error: ignoreMessage},
  }).catch(error => {
    throw new Error(
      `Cannot migrate the database at DATABASE_URL: ${getErrorMessage(error)}`,
    );
  });
  migrations.forEach(({name}) => console.error(`Applied migration ${name}`));
};

const importData = async () => {
  const importer = await selectImporter();
  const databaseUrl = getDatabaseUrl();
  await applyMigrations(databaseUrl);
  const progress = createProgress(console.error);
  const summary = await runImport(databaseUrl, importer, progress);
  console.error(`Committed after ${process.uptime().toFixed(1)} s\n`);
  console.log(formatSummary(summary));
};

importData().catch(exitWithError);
