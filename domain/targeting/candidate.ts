import type {AddressPoint} from '../../models/addressPoint';
import type {LocalPoint} from '../geo/localFrame';
import {findWallSite} from '../scene/addressSites';
import type {Building} from '../scene/buildings';
import type {Scene} from '../scene/buildScene';
import {getDirectionBetween, translatePoint} from '../scene/planar';
import type {Span} from './sector';

/** What a ray meets. `point` is null for an unnumbered building. */
export type WallHit = {
  building: Building;
  point: AddressPoint | null;
  position: LocalPoint;
  distanceM: number;
  /** 1 when the ray meets the wall square-on. */
  incidenceCosine: number;
};

/** One possible answer. `id` and `hit` are null for "no mapped wall". */
export type Candidate = {
  id: string | null;
  hit: WallHit | null;
  /** Of all votes, from 0 to 1. */
  share: number;
  isUnderReticle: boolean;
};

/** Equal for hits that give the same answer. */
export const getCandidateId = (hit: WallHit | null): string | null =>
  hit && (hit.point ?? hit.building).id;

/** `span` is of the line from `origin` along `direction`. */
export const createWallHit = (
  scene: Scene,
  origin: LocalPoint,
  direction: LocalPoint,
  {building, wall, entryM}: Span,
): WallHit => {
  const position = translatePoint(origin, direction, entryM);
  const site = findWallSite(scene, building, position);
  const along = getDirectionBetween(wall.start, wall.end);
  return {
    building,
    point: site?.point ?? null,
    position,
    distanceM: entryM,
    incidenceCosine: Math.abs(
      along.east * direction.north - along.north * direction.east,
    ),
  };
};
