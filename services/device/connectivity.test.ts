import {waitFor} from '@testing-library/react-native';
import {AppState, DeviceEventEmitter} from 'react-native';
import {nativeModules} from '../../test/native/nativeModules';
import {observeIsOnline} from './connectivity';

const emitNetworkState = state =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

beforeEach(() => {
  global.fetch = jest.fn().mockResolvedValue({status: 204});
});

test('is online before the platform has reported a state', () => {
  expect(observeIsOnline().getValue()).toBe(true);
});

test.each([
  [{type: 'wifi', isConnected: true}, true],
  [{type: 'unknown', isConnected: false}, true],
  [{type: 'none', isConnected: false}, false],
])('maps the state %j to %s', (state, expected) => {
  const isOnline = observeIsOnline();

  emitNetworkState(state);

  expect(isOnline.getValue()).toBe(expected);
});

test('sends no reachability request', () => {
  observeIsOnline();

  emitNetworkState({type: 'wifi', isConnected: true});

  expect(global.fetch).not.toHaveBeenCalled();
});

test('reads the state again when the app returns to the foreground', async () => {
  const {getCurrentState} = nativeModules.RNCNetInfo;
  getCurrentState.mockResolvedValue({type: 'none', isConnected: false});
  const isOnline = observeIsOnline();
  await waitFor(() => expect(isOnline.getValue()).toBe(false));

  getCurrentState.mockResolvedValue({type: 'wifi', isConnected: true});
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
  onAppStateChange('active');

  await waitFor(() => expect(isOnline.getValue()).toBe(true));
});
