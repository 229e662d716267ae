import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {runner as runMigrations} from 'node-pg-migrate';
import {getDatabaseUrl} from './environment';
import {exitWithError} from './errors';
import {createProgressPrinter, printSummary} from './importer/progress';
import {runImport, type Importer} from './importer/runImport';
import {
  parseBoundingBox,
  readPolyFile,
  type BoundaryRing,
} from './osm/boundary';
import {importOsm} from './osm/importOsm';
import {importSurvey} from './survey/importSurvey';

const USAGE = `Usage:
  npm run server:import -- osm FILE.osm.pbf [--boundary FILE.poly | --bbox=WEST,SOUTH,EAST,NORTH]
  npm run server:import -- survey DIRECTORY`;

const selectImporter = async (): Promise<Importer> => {
  const {positionals, values} = parseArgs({
    allowPositionals: true,
    options: {boundary: {type: 'string'}, bbox: {type: 'string'}},
  });
  const [source, path] = positionals;
  const optionCount = Object.keys(values).length;
  if (positionals.length === 2 && source === 'survey' && optionCount === 0) {
    return context => importSurvey(context, path);
  }
  if (positionals.length !== 2 || source !== 'osm' || optionCount > 1) {
    throw new Error(USAGE);
  }

  const boundary: BoundaryRing[] = [];
  if (values.boundary !== undefined) {
    boundary.push(...(await readPolyFile(values.boundary)));
  } else if (values.bbox !== undefined) {
    boundary.push(parseBoundingBox(values.bbox));
  } else {
    console.error(
      'Without --boundary or --bbox every tile is served as partial, and the app completes it from Overpass.',
    );
  }
  return context => importOsm(context, path, boundary);
};

const importData = async () => {
  const importer = await selectImporter();
  const databaseUrl = getDatabaseUrl();
  const migrations = await runMigrations({
    databaseUrl,
    dir: join(__dirname, 'migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    log: () => {},
  });
  migrations.forEach(({name}) => console.error(`Applied migration ${name}`));
  printSummary(await runImport(databaseUrl, importer, createProgressPrinter()));
};

importData().catch(exitWithError);
