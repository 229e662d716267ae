import type {Address} from '../../models/addressPoint';
import type {Coordinates} from '../../models/coordinates';
import {narrowToHouseNumber} from '../address/addressText';
import {toLocalPoint, type LocalPoint} from '../geo/localFrame';
import type {Scene} from '../scene/buildScene';
import {findNearestAddresses, getAddressAnchor} from '../scene/sceneQueries';
import {findClosestNumbers} from './findClosestNumbers';
import {findMatches, type ScoredEntry} from './findMatches';
import {parseQuery} from './parseQuery';
import {buildSearchIndex} from './searchIndex';

const MAX_RESULTS = 20;
const MAX_CLOSEST_RESULTS = 4;
const NEARBY_RADIUS_M = 300;

/** `anchor` is in the scene's frame. */
type SearchResult = {
  addressPointId: string;
  address: Address;
  anchor: LocalPoint;
};

export type SearchOutcome = {
  /** `nearby` for an empty query; `closest` when nothing matches. */
  kind: 'nearby' | 'matches' | 'closest';
  results: SearchResult[];
};

type AddressSearch = (query: string, position: Coordinates) => SearchOutcome;

const getSquaredDistance = (a: LocalPoint, b: LocalPoint): number =>
  (a.east - b.east) * (a.east - b.east) +
  (a.north - b.north) * (a.north - b.north);

/** Highest score first, then nearest. Insertion into a short list avoids sorting thousands of matches. */
const selectBestEntries = (
  candidates: ScoredEntry[],
  origin: LocalPoint,
  limit: number,
): ScoredEntry[] => {
  const isBetter = (a: ScoredEntry, b: ScoredEntry) =>
    a.score === b.score
      ? getSquaredDistance(a.entry.position, origin) <
        getSquaredDistance(b.entry.position, origin)
      : a.score > b.score;
  const best: ScoredEntry[] = [];
  candidates.forEach(candidate => {
    let index = best.length;
    while (index > 0 && isBetter(candidate, best[index - 1])) {
      index--;
    }
    if (index < limit) {
      best.splice(index, 0, candidate);
      best.splice(limit);
    }
  });
  return best;
};

/** Orders equal scores by the distance to the door, which is the distance that the list shows. */
const createResults = (
  scene: Scene,
  entries: ScoredEntry[],
  origin: LocalPoint,
): SearchResult[] =>
  entries
    .map(({entry: {point, position, numbers}, number, score}) => ({
      score,
      result: {
        addressPointId: point.id,
        address:
          number === numbers[0]
            ? point
            : narrowToHouseNumber(point, number.text),
        anchor: getAddressAnchor(scene, point.id) ?? position,
      },
    }))
    .sort(
      (a, b) =>
        b.score - a.score ||
        getSquaredDistance(a.result.anchor, origin) -
          getSquaredDistance(b.result.anchor, origin),
    )
    .map(({result}) => result);

/** Indexes the scene's addresses once and returns the function that searches them. */
export const createAddressSearch = (scene: Scene): AddressSearch => {
  const searchIndex = buildSearchIndex(scene);
  return (query, position) => {
    const tokens = parseQuery(query);
    if (tokens.length === 0) {
      const results = findNearestAddresses(
        scene,
        position,
        NEARBY_RADIUS_M,
        MAX_RESULTS,
      ).map(({point, anchor}) => ({
        addressPointId: point.id,
        address: point,
        anchor,
      }));
      return {kind: 'nearby', results};
    }
    const origin = toLocalPoint(scene.frame, position);
    const selectResults = (candidates: ScoredEntry[], limit: number) =>
      createResults(
        scene,
        selectBestEntries(candidates, origin, limit),
        origin,
      );
    const matches = findMatches(searchIndex, tokens);
    if (matches.length > 0) {
      return {kind: 'matches', results: selectResults(matches, MAX_RESULTS)};
    }
    const closest = findClosestNumbers(
      searchIndex,
      tokens,
      candidates => selectBestEntries(candidates, origin, 1)[0],
    );
    return {
      kind: 'closest',
      results: selectResults(closest, MAX_CLOSEST_RESULTS),
    };
  };
};
