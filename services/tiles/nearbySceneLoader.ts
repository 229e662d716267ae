import {
  getRequiredTileKeys,
  getSceneTileKeys,
} from '../../domain/cache/nearbyTiles';
import {buildScene, type Scene} from '../../domain/scene/buildScene';
import type {Coordinates} from '../../models/coordinates';
import type {Tile} from '../../models/tile';
import {areArraysEqual} from '../../utils/arrays';
import {createObservable, type Observable} from '../../utils/observable';
import type {DownloadScheduler} from './downloadScheduler';
import type {TileRepository} from './tileRepository';

export type NearbyScene = {
  /** Null while no tile near the user is loaded. */
  scene: Scene | null;
  /** Of the tile that the user is in. */
  status: 'waiting' | 'ok' | 'failed';
};

type NearbySceneLoader = {
  state: Observable<NearbyScene>;
  /** Updates `state` before it returns, so `state` never describes an earlier position. */
  setPosition(position: Coordinates, radiusM: number): void;
  /** Stops the downloads until the next `setPosition`, and keeps the scene. */
  stopLoading(): void;
};

export const createNearbySceneLoader = (
  tileRepository: TileRepository,
  downloadScheduler: DownloadScheduler,
): NearbySceneLoader => {
  const state = createObservable<NearbyScene>({scene: null, status: 'waiting'});
  let ownTileKey = '';
  let requiredKeys: string[] = [];
  let sceneKeys: string[] = [];
  let sceneTiles: Tile[] = [];
  let releaseTiles = () => {};

  const getStatus = (): NearbyScene['status'] => {
    if (tileRepository.getLoadedTile(ownTileKey)) {
      return 'ok';
    }
    const failedKeys = downloadScheduler.failedTileKeys.getValue();
    return failedKeys.includes(ownTileKey) ? 'failed' : 'waiting';
  };

  const updateState = () => {
    const tiles = tileRepository.getTiles(sceneKeys);
    const status = getStatus();
    if (!areArraysEqual(tiles, sceneTiles)) {
      sceneTiles = tiles;
      state.setValue({
        scene: tiles.length > 0 ? buildScene(tiles) : null,
        status,
      });
    } else if (status !== state.getValue().status) {
      state.setValue({...state.getValue(), status});
    }
  };

  /** The user's own tile goes first, so that its labels do not wait for the others. */
  const loadSceneTiles = () => {
    releaseTiles();
    releaseTiles = tileRepository.retainTiles(sceneKeys);
    tileRepository.loadCachedTiles([ownTileKey]);
    tileRepository.loadCachedTiles(sceneKeys);
  };

  const setRequiredKeys = (tileKeys: string[]) => {
    if (!areArraysEqual(tileKeys, requiredKeys)) {
      requiredKeys = tileKeys;
      downloadScheduler.setRequiredTiles(tileKeys);
    }
  };

  tileRepository.subscribe(updateState);
  downloadScheduler.failedTileKeys.subscribe(updateState);

  return {
    state,
    setPosition: (position, radiusM) => {
      const nextRequiredKeys = getRequiredTileKeys(position, radiusM);
      const nextSceneKeys = getSceneTileKeys(position, radiusM, sceneKeys);
      ownTileKey = nextRequiredKeys[0];
      if (!areArraysEqual(nextSceneKeys, sceneKeys)) {
        sceneKeys = nextSceneKeys;
        loadSceneTiles();
      }
      setRequiredKeys(nextRequiredKeys);
      updateState();
    },
    stopLoading: () => setRequiredKeys([]),
  };
};
