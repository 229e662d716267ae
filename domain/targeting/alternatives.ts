import type {AddressPoint} from '../../models/addressPoint';
import type {Target} from '../../models/target';
import {getPlateText} from '../address/addressText';
import {toLocalPoint} from '../geo/localFrame';
import type {Scene} from '../scene/buildScene';
import {getRayOffset} from '../scene/planar';
import type {Candidate} from './candidate';
import type {LineOfSight} from './lineOfSight';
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

/** A rival behind the fix needs this share of the votes, which it gets when the fix may have overshot it. */
const MIN_SHARE_BEHIND_FIX = 0.05;

type RankingContext = {
  scene: Scene;
  lineOfSight: LineOfSight;
  candidates: Candidate[];
  previousTarget: Target | null;
};

/** Several buildings can have one address. */
const getShare = (point: AddressPoint, candidates: Candidate[]): number =>
  candidates
    .filter(({hit}) => hit?.point?.fullAddress === point.fullAddress)
    .reduce((sum, {share}) => sum + share, 0);

const hasDecisiveShare = (
  point: AddressPoint,
  {candidates, previousTarget}: RankingContext,
): boolean => {
  const share = getShare(point, candidates);
  if (previousTarget?.point?.id !== point.id) {
    return share >= UNAMBIGUOUS_SHARE;
  }
  const wasUnambiguous = previousTarget.alternatives.length === 0;
  return (
    share >=
    UNAMBIGUOUS_SHARE + (wasUnambiguous ? -SHARE_HYSTERESIS : SHARE_HYSTERESIS)
  );
};

/** The addresses around the target's position, nearest first; for a survey point, those of its block. */
const findNeighbors = (
  scene: Scene,
  {position, point}: Target,
): AddressPoint[] =>
  findPointMatches(
    scene,
    toLocalPoint(scene.frame, position),
    NEIGHBOR_RADIUS_M,
  )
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

const isPlausibleRival = (
  rival: AddressPoint,
  {scene, lineOfSight, candidates}: RankingContext,
): boolean =>
  getRayOffset(lineOfSight, toLocalPoint(scene.frame, rival)).forwardM > 0 ||
  rival === lineOfSight.reticleHit?.point ||
  getShare(rival, candidates) >= MIN_SHARE_BEHIND_FIX;

const rankRivals = (
  {candidates, lineOfSight: {unmappedHouse}}: RankingContext,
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
  const rivals = Array.from(scores)
    .sort(([, a], [, b]) => b - a)
    .map(([point]) => point);
  return unmappedHouse ? [unmappedHouse, ...rivals] : rivals;
};

export const isAmbiguous = (
  {point, candidateId}: Target,
  context: RankingContext,
): boolean => {
  // A survey point numbers a frontage, and the building's entrance may open onto the next one.
  if (point?.source === 'survey') {
    return true;
  }
  // Without a wall the distance is a guess, which can overshoot the house ahead.
  if (candidateId === null) {
    const {unmappedHouse} = context.lineOfSight;
    return unmappedHouse !== null && unmappedHouse !== point;
  }
  return point === null || !hasDecisiveShare(point, context);
};

/**
 * Besides the target: an address without an outline on the line of sight, the
 * house under the reticle, those with the most votes, then the neighbours.
 */
export const selectAlternatives = (
  target: Target,
  context: RankingContext,
): AddressPoint[] => {
  const {previousTarget} = context;
  const {point, candidateId} = target;
  const isSameTarget =
    previousTarget?.point === point &&
    previousTarget.candidateId === candidateId;
  const previous = isSameTarget ? previousTarget.alternatives : [];
  const selectFrom = (rivals: AddressPoint[]) =>
    selectDistinctPlates(
      point,
      rivals.filter(rival => isPlausibleRival(rival, context)),
    );
  const ranked = selectFrom(rankRivals(context, previous));
  const alternatives =
    ranked.length === MAX_ALTERNATIVE_COUNT
      ? ranked
      : selectFrom([...ranked, ...findNeighbors(context.scene, target)]);
  // Plates must not swap under the user's thumb.
  const isSameSet =
    alternatives.length === previous.length &&
    alternatives.every(alternative => previous.includes(alternative));
  return isSameSet ? previous : alternatives;
};
