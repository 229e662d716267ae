import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {createInterface} from 'node:readline';
import {text as readText} from 'node:stream/consumers';
import type {OsmElement} from '../../domain/osm/osmElement';
import {OSM_FEATURES} from '../../domain/osm/overpassQuery';
import {createFileError} from '../errors';
import {parseOplLine} from './parseOplLine';

const FILTER_TYPES = {node: 'n', way: 'w', relation: 'r', nwr: 'nwr'};

const TAG_FILTERS = [
  ...OSM_FEATURES.map(({type, key}) => `${FILTER_TYPES[type]}/${key}`),
  'r/type=associatedStreet',
];

/** Yields the lines that osmium prints, and throws its error message if it fails. */
async function* runOsmium(args: string[]): AsyncGenerator<string> {
  const child = spawn('osmium', args);
  await once(child, 'spawn').catch(error => {
    throw new Error(`osmium-tool must be installed: ${error.message}`);
  });
  const exit = Promise.all([once(child, 'close'), readText(child.stderr)]);
  try {
    yield* createInterface({input: child.stdout});
    const [[exitCode, signal], errorText] = await exit;
    if (exitCode !== 0) {
      throw new Error(
        errorText.trim() || `osmium ended with ${signal ?? exitCode}`,
      );
    }
  } finally {
    child.kill();
  }
}

/** Streams the elements that the app's Overpass query would select, with their members. */
export async function* readPbf(path: string): AsyncGenerator<OsmElement> {
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'doorplate-'));
  const filteredPath = join(temporaryDirectory, 'filtered.osm.pbf');
  const commands = [
    ['tags-filter', resolve(path), ...TAG_FILTERS, `--output=${filteredPath}`],
    [
      'add-locations-to-ways',
      filteredPath,
      '--ignore-missing-nodes',
      '--output-format=opl,add_metadata=false',
    ],
  ];
  try {
    for (const args of commands) {
      for await (const line of runOsmium(args)) {
        yield parseOplLine(line);
      }
    }
  } catch (error) {
    throw createFileError(path, error);
  } finally {
    await rm(temporaryDirectory, {recursive: true});
  }
}
