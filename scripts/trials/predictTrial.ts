import {getTileKeysInRadius} from '../../domain/geo/tiles';
import {buildScene, type Scene} from '../../domain/scene/buildScene';
import {getOrCompute} from '../../domain/scene/getOrCompute';
import {getLowConfidenceReasons} from '../../domain/targeting/confidence';
import {selectTarget} from '../../domain/targeting/selectTarget';
import type {Coordinates} from '../../models/coordinates';
import {DEFAULT_SETTINGS} from '../../models/settings';
import type {Tile} from '../../models/tile';
import type {Trial} from './readTrials';

/** Stands for the geocoder's answer, which is never counted as right. */
const GEOCODED_ID = 'reverse';

type Prediction = {
  id: Trial['id'];
  /** The target, then each "Could also be". */
  candidateIds: string[];
  confidence: 'high' | 'low';
};

/** Returns a function that gives what the reticle shows for a trial, at the default settings. */
export const createTrialPredictor = (tiles: Tile[]) => {
  const tilesByKey = new Map(tiles.map(tile => [tile.tileKey, tile]));
  const scenesByTileKeys = new Map<string, Scene | null>();

  const getScene = (position: Coordinates) => {
    const tileKeys = getTileKeysInRadius(position, DEFAULT_SETTINGS.radiusM);
    return getOrCompute(scenesByTileKeys, tileKeys.join(), () => {
      const nearbyTiles = tileKeys.flatMap(
        tileKey => tilesByKey.get(tileKey) ?? [],
      );
      return nearbyTiles.length > 0 ? buildScene(nearbyTiles) : null;
    });
  };

  return ({id, reading: {lat, lng, ...sensors}}: Trial): Prediction => {
    const position = {lat, lng};
    const aim = {
      ...sensors,
      position,
      eyeHeightM: DEFAULT_SETTINGS.eyeHeightM,
      measuredDistanceM: null,
      manualDistanceM: null,
    };
    const {point, alternatives, matchDistanceM} = selectTarget(
      getScene(position),
      aim,
      null,
    );
    const reasons = getLowConfidenceReasons({
      accuracyM: aim.accuracyM,
      matchDistanceM,
      source: point?.source ?? 'reverse',
    });
    return {
      id,
      candidateIds: [
        point?.id ?? GEOCODED_ID,
        ...alternatives.map(alternative => alternative.id),
      ],
      confidence: reasons.length > 0 ? 'low' : 'high',
    };
  };
};
