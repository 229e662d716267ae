import type {OsmElement} from '../../domain/osm/osmElement';
import {OSM_FEATURES} from '../../domain/osm/overpassQuery';
import {createFileError} from '../errors';
import {runOsmium} from './osmium';
import {parseOplLine} from './parseOplLine';

const FILTER_TYPES = {node: 'n', way: 'w', relation: 'r', nwr: 'nwr'};

const TAG_FILTERS = [
  ...OSM_FEATURES.map(({type, key}) => `${FILTER_TYPES[type]}/${key}`),
  'r/type=associatedStreet',
];

/** Streams the elements that the app's Overpass query would select, with their members. */
export async function* readPbf(path: string): AsyncGenerator<OsmElement> {
  const lines = runOsmium(
    [
      'tags-filter',
      path,
      ...TAG_FILTERS,
      '--output-format=pbf,pbf_compression=none,add_metadata=false',
    ],
    [
      'add-locations-to-ways',
      '-',
      '--ignore-missing-nodes',
      '--output-format=opl,add_metadata=false',
    ],
  );
  try {
    for await (const line of lines) {
      yield parseOplLine(line);
    }
  } catch (error) {
    throw createFileError(path, error);
  }
}
