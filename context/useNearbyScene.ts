import {useEffect} from 'react';
import {useStoreSelector} from '../redux/hooks/storeHooks';
import type {NearbyScene} from '../services/tiles/nearbySceneLoader';
import {useIsAppVisible} from '../utils/useIsAppVisible';
import {useObservable} from '../utils/useObservable';
import {useServices} from './ServicesContext';

export const useNearbyScene = (): NearbyScene =>
  useObservable(useServices().nearbySceneLoader.state);

/** Loads the tiles around the user while the caller is mounted and the app is visible. */
export const useNearbyTileLoading = (): void => {
  const {nearbySceneLoader, positionTracker} = useServices();
  const radiusM = useStoreSelector(state => state.settings.radiusM);
  const isAppVisible = useIsAppVisible();

  // Subscribes outside React, so that no render pairs a new position with the old scene.
  useEffect(() => {
    const followPosition = () => {
      const state = positionTracker.state.getValue();
      if (isAppVisible && state.status === 'ok') {
        nearbySceneLoader.setPosition(state.position, radiusM);
      }
    };
    followPosition();
    return positionTracker.state.subscribe(followPosition);
  }, [nearbySceneLoader, positionTracker, radiusM, isAppVisible]);

  useEffect(
    () => (isAppVisible ? nearbySceneLoader.stopLoading : undefined),
    [nearbySceneLoader, isAppVisible],
  );
};
