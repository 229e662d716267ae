import type {AddressPoint} from '../../models/addressPoint';
import type {Target} from '../../models/target';
import {getPlateText} from '../address/addressText';
import type {LocalPoint} from '../geo/localFrame';
import type {Scene} from '../scene/buildScene';
import type {Candidate} from './candidate';
import {findPointMatches} from './nearestMatch';

const MAX_ALTERNATIVE_COUNT = 2;

/** At this share of the votes and above, 98% of answers are right. */
const UNAMBIGUOUS_SHARE = 0.86;

/** The share must move this far past the threshold to show or hide the alternatives. */
const SHARE_HYSTERESIS = 0.04;

/** A rival needs this much more share than a shown alternative to replace it. */
const REPLACEMENT_MARGIN = 0.06;

/** Reaches the next house or the next frontage number on either side. */
const NEIGHBOR_RADIUS_M = 30;

const isUnambiguous = (
  point: AddressPoint,
  candidates: Candidate[],
  previousTarget: Target | null,
): boolean => {
  // Several buildings can have one address.
  const share = candidates
    .filter(({hit}) => hit?.point?.fullAddress === point.fullAddress)
    .reduce((sum, candidate) => sum + candidate.share, 0);
  if (previousTarget?.point?.id !== point.id) {
    return share >= UNAMBIGUOUS_SHARE;
  }
  const wasUnambiguous = previousTarget.alternatives.length === 0;
  return (
    share >=
    UNAMBIGUOUS_SHARE + (wasUnambiguous ? -SHARE_HYSTERESIS : SHARE_HYSTERESIS)
  );
};

/** The addresses around `targetPoint`, nearest first; for a survey point, those of its block. */
const findNeighbors = (
  scene: Scene,
  targetPoint: LocalPoint,
  point: AddressPoint | null,
): AddressPoint[] =>
  findPointMatches(scene, targetPoint, NEIGHBOR_RADIUS_M)
    .map(match => match.point)
    .filter(({blockId}) => !point?.blockId || blockId === point.blockId);

/** The first of `rivals` whose plates differ from each other and from that of `point`. */
const selectDistinctPlates = (
  point: AddressPoint | null,
  rivals: AddressPoint[],
): AddressPoint[] => {
  const plateTexts = new Set(point ? [getPlateText(point)] : []);
  const selected: AddressPoint[] = [];
  for (const rival of rivals) {
    if (
      selected.length < MAX_ALTERNATIVE_COUNT &&
      !plateTexts.has(getPlateText(rival))
    ) {
      plateTexts.add(getPlateText(rival));
      selected.push(rival);
    }
  }
  return selected;
};

const rankRivals = (
  candidates: Candidate[],
  shown: AddressPoint[],
): AddressPoint[] => {
  const scores = new Map(shown.map(point => [point, REPLACEMENT_MARGIN]));
  for (const {hit, share, isUnderReticle} of candidates) {
    if (hit?.point) {
      scores.set(
        hit.point,
        (scores.get(hit.point) ?? 0) + (isUnderReticle ? 1 : share),
      );
    }
  }
  return Array.from(scores)
    .sort(([, a], [, b]) => b - a)
    .map(([point]) => point);
};

export const needsAlternatives = (
  point: AddressPoint | null,
  candidates: Candidate[],
  previousTarget: Target | null,
): boolean => {
  // A survey point numbers a frontage, and the building's entrance may open onto the next one.
  if (point?.source === 'survey') {
    return true;
  }
  const isWallMet = Boolean(candidates[0]?.hit);
  return (
    isWallMet && !(point && isUnambiguous(point, candidates, previousTarget))
  );
};

/** Besides `point`: the house under the reticle, those with the most votes, then the neighbours. */
export const selectAlternatives = (
  scene: Scene,
  targetPoint: LocalPoint,
  point: AddressPoint | null,
  candidates: Candidate[],
  previousTarget: Target | null,
): AddressPoint[] => {
  const isSameTarget =
    previousTarget?.point === point &&
    previousTarget.candidateId === (candidates[0]?.id ?? null);
  const previous = isSameTarget ? previousTarget.alternatives : [];
  const voted = selectDistinctPlates(point, rankRivals(candidates, previous));
  const alternatives =
    voted.length === MAX_ALTERNATIVE_COUNT
      ? voted
      : selectDistinctPlates(point, [
          ...voted,
          ...findNeighbors(scene, targetPoint, point),
        ]);
  // Plates must not swap under the user's thumb.
  const isSameSet =
    alternatives.length === previous.length &&
    alternatives.every(alternative => previous.includes(alternative));
  return isSameSet ? previous : alternatives;
};
