import {getTileKeysInRadius} from '../../domain/geo/tiles';
import type {OsmElement} from '../../domain/osm/osmElement';
import {readOsmElements} from '../../domain/osm/readOsmElements';
import {splitIntoTiles} from '../../domain/osm/splitIntoTiles';
import type {Tile} from '../../models/tile';
import {createEastonElements} from './easton';
import {EASTON_FRAME, TOKYO_FRAME} from './poses';
import {createSurveyPoints, createTokyoElements} from './tokyo';

const FETCHED_AT = '2027-01-01T00:00:00.000Z';
const COVERAGE_RADIUS_M = 3000;

/** The demo town's map data, as an Overpass `out geom` reply. */
export const createDemoReply = (): {elements: OsmElement[]} => ({
  elements: [...createEastonElements(), ...createTokyoElements()],
});

/** Every tile that the demo town covers, empty ones included, with the survey points added. */
export const createDemoTiles = (extraElements: OsmElement[] = []): Tile[] => {
  const data = readOsmElements(
    [...createDemoReply().elements, ...extraElements],
    FETCHED_AT,
  );
  data.points.push(...createSurveyPoints(FETCHED_AT));
  const [eastonTiles, tokyoTiles] = [EASTON_FRAME, TOKYO_FRAME].map(
    ({origin}) =>
      splitIntoTiles(data, getTileKeysInRadius(origin, COVERAGE_RADIUS_M)),
  );
  tokyoTiles.forEach(tile => tile.sources.push('survey'));
  return [...eastonTiles, ...tokyoTiles];
};
