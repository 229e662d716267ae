import {act, renderHook, waitFor} from '@testing-library/react-native';
import {createStore} from '../redux/store/createStore';
import {createAppServices} from '../services/createAppServices';
import {offsetFromOrigin} from '../test/builders';
import {createFakeServices} from '../test/fakes/fakeServices';
import {createFakeTileSources} from '../test/fakes/fakeTileSources';
import {TILE_CENTER} from '../test/tileServices';
import {createObservable} from '../utils/observable';
import AppProviders from './AppProviders';
import {useNearbyScene, useNearbyTileLoading} from './useNearbyScene';
import {usePosition} from './usePosition';

const renderLoadedScene = async () => {
  const positionState = createObservable({status: 'ok', position: TILE_CENTER});
  const services = {
    ...createAppServices(createFakeServices(createFakeTileSources().services)),
    positionTracker: {state: positionState},
  };
  const store = createStore(services);
  const renders = [];
  renderHook(
    () => {
      useNearbyTileLoading();
      renders.push({position: usePosition(), ...useNearbyScene()});
    },
    {
      wrapper: ({children}) => (
        <AppProviders services={services} store={store}>
          {children}
        </AppProviders>
      ),
    },
  );
  await waitFor(() => expect(renders.at(-1).status).toBe('ok'));
  return {positionState, renders, firstScene: renders.at(-1).scene};
};

test('keeps the scene while the position is unknown', async () => {
  const {positionState, renders, firstScene} = await renderLoadedScene();

  await act(async () => positionState.setValue({status: 'waiting'}));

  expect(renders.at(-1).scene).toBe(firstScene);
});

test('never renders a distant position with the previous scene', async () => {
  const {positionState, renders, firstScene} = await renderLoadedScene();
  const position = offsetFromOrigin(5000, 0);

  await act(async () => positionState.setValue({status: 'ok', position}));

  const scenes = renders
    .filter(render => render.position === position)
    .map(render => render.scene);
  expect(scenes).not.toHaveLength(0);
  expect(scenes).not.toContain(firstScene);
});
