import {act, fireEvent, render, screen} from '@testing-library/react-native';
import axios from 'axios';
import {Platform, Text} from 'react-native';
import MapView, {Marker, UrlTile} from 'react-native-maps';
import {makeMutable} from 'react-native-reanimated';
import {offsetFromOrigin, ORIGIN} from '../../test/builders';
import {createMapSurface} from './createMapSurface';

// Only the native module is replaced; the library's components are the real ones.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const KEYS = {mapboxAccessToken: 'pk.test', googleMapsApiKey: 'test'};
const REGION = {
  latitude: 51,
  longitude: -2,
  latitudeDelta: 0.001,
  longitudeDelta: 360 / 2 ** 18,
};

const buildMarker = (overrides = {}) => ({
  key: 'pin',
  position: ORIGIN,
  content: <Text>17</Text>,
  anchor: {x: 0.5, y: 1},
  zIndex: 1,
  button: {label: '17 Linden Street', onPress: jest.fn()},
  ...overrides,
});

const getNativeMap = () => screen.UNSAFE_getByType('RNMapsMapView');
const getMarkerProps = () => screen.UNSAFE_getByType(Marker).props;
const emitMapEvent = (name, nativeEvent = {}) =>
  act(async () => getNativeMap().props[name]({nativeEvent}));
const layOutMarker = () =>
  fireEvent(screen.getByText('17'), 'layout', {
    nativeEvent: {layout: {width: 48, height: 50}},
  });

const renderMap = async (overrides = {}) => {
  const MapSurface = createMapSurface(KEYS);
  const props = {
    size: {width: 256, height: 512},
    camera: {center: ORIGIN, zoom: 19},
    markers: [],
    isDark: false,
    onCameraChange: jest.fn(),
    onTileError: jest.fn(),
    ...overrides,
  };
  render(<MapSurface {...props} />);
  await emitMapEvent('onMapReady');
  const updateProps = changes =>
    screen.rerender(<MapSurface {...props} {...changes} />);
  return {...props, updateProps};
};

const getTile = jest.spyOn(axios, 'get');
const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion');

beforeEach(() => {
  getTile.mockReset().mockResolvedValue({status: 200});
  animateToRegion.mockReset().mockReturnValue(undefined);
});

test.each([
  ['ios', {}, false],
  ['ios', {mapboxAccessToken: 'pk.test'}, true],
  ['android', {mapboxAccessToken: 'pk.test'}, false],
  ['android', {googleMapsApiKey: 'test'}, false],
  ['android', KEYS, true],
])('on %s with keys %j, a surface exists: %s', (platform, keys, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createMapSurface(keys) !== undefined).toBe(expected);
});

describe.each(['ios', 'android'])('on %s', platform => {
  // Apple Maps reports `isGesture: false` for every movement.
  const gestureEvent = {region: REGION, isGesture: platform === 'android'};
  const beginDrag = async () => {
    await emitMapEvent('onTouchStart');
    await emitMapEvent('onRegionChangeStart', gestureEvent);
  };

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test.each([
    [false, 'streets-v12'],
    [true, 'dark-v11'],
  ])('with isDark %s, shows %s tiles', async (isDark, style) => {
    await renderMap({isDark});

    expect(screen.UNSAFE_getByType(UrlTile).props).toEqual({
      urlTemplate: `https://api.mapbox.com/styles/v1/mapbox/${style}/tiles/256/{z}/{x}/{y}@2x?access_token=pk.test`,
      tileSize: 512,
      shouldReplaceMapContent: true,
    });
  });

  test('mounts a new map when the theme changes', async () => {
    const {updateProps} = await renderMap();
    const lightMap = screen.UNSAFE_getByType(MapView).instance;

    updateProps({isDark: true});

    expect(screen.UNSAFE_getByType(MapView).instance === lightMap).toBe(false);
  });

  test('opens one zoom 19 tile wide in a 256 dp view', async () => {
    await renderMap();

    expect(getNativeMap().props.initialRegion).toMatchObject({
      latitude: ORIGIN.lat,
      longitude: ORIGIN.lng,
      longitudeDelta: 360 / 2 ** 19,
    });
  });

  test('ignores gestures without onCameraChange', async () => {
    await renderMap({onCameraChange: undefined});

    expect(getNativeMap().props).toMatchObject({
      scrollEnabled: false,
      zoomEnabled: false,
    });
  });

  test('animates to a new camera', async () => {
    const {updateProps} = await renderMap();

    updateProps({camera: {center: {lat: 51, lng: -2}, zoom: 18}});

    expect(animateToRegion).toHaveBeenCalledWith(
      {...REGION, latitudeDelta: expect.any(Number)},
      200,
    );
  });

  test('does not report its own animation as a gesture', async () => {
    const {updateProps, onCameraChange} = await renderMap();
    await emitMapEvent('onTouchStart');

    updateProps({camera: {center: {lat: 51, lng: -2}, zoom: 18}});
    await emitMapEvent('onRegionChangeComplete', {
      region: REGION,
      isGesture: false,
    });

    expect(onCameraChange).not.toHaveBeenCalled();
  });

  test('reports the camera when a drag ends', async () => {
    const {onCameraChange} = await renderMap();

    await beginDrag();
    await emitMapEvent('onRegionChangeComplete', gestureEvent);

    expect(onCameraChange).toHaveBeenCalledWith({
      center: {lat: expect.closeTo(51, 6), lng: expect.closeTo(-2, 6)},
      zoom: 18,
    });
  });

  test('does not follow a new camera during a drag', async () => {
    const {updateProps} = await renderMap();

    await beginDrag();
    updateProps({camera: {center: offsetFromOrigin(1, 0), zoom: 19}});

    expect(animateToRegion).not.toHaveBeenCalled();
  });

  test('reports no tile error when a tile loads', async () => {
    const {onTileError} = await renderMap();

    expect(onTileError).not.toHaveBeenCalled();
  });

  test('reports a tile error when Mapbox refuses the token', async () => {
    getTile.mockRejectedValue(new Error('Request failed with status code 401'));

    const {onTileError} = await renderMap();

    expect(onTileError).toHaveBeenCalled();
  });

  test('passes a marker press on', async () => {
    const marker = buildMarker();
    await renderMap({markers: [marker]});

    fireEvent.press(screen.getByRole('button', {name: '17 Linden Street'}));

    expect(marker.button.onPress).toHaveBeenCalledTimes(1);
  });
});

describe('Apple Maps', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('raises a bottom-anchored marker by half its height', async () => {
    await renderMap({markers: [buildMarker()]});

    layOutMarker();

    expect(getMarkerProps().centerOffset).toEqual({x: 0, y: -25});
  });

  test('rotates the view inside a marker', async () => {
    await renderMap({markers: [buildMarker({rotationDeg: makeMutable(90)})]});

    expect(
      screen.UNSAFE_getByType(Marker).findAllByType('View')[0],
    ).toHaveAnimatedStyle({
      transform: [{rotate: '90deg'}],
    });
  });
});

describe('Google Maps', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('hides the base map', async () => {
    await renderMap();

    expect(getNativeMap().props.mapType).toBe('none');
  });

  test('redraws a marker until it is laid out', async () => {
    await renderMap({markers: [buildMarker()]});
    expect(getMarkerProps().tracksViewChanges).toBe(true);

    layOutMarker();

    expect(getMarkerProps().tracksViewChanges).toBe(false);
  });

  test('gives a marker a title for TalkBack', async () => {
    await renderMap({markers: [buildMarker()]});

    expect(getMarkerProps().title).toBe('17 Linden Street');
  });

  test('rotates the marker itself', async () => {
    await renderMap({markers: [buildMarker({rotationDeg: makeMutable(90)})]});

    expect(getMarkerProps().rotation).toBe(90);
  });

  test('reads the zoom from a negative span across the antimeridian', async () => {
    const {onCameraChange} = await renderMap();
    const region = {
      ...REGION,
      longitude: 180,
      longitudeDelta: REGION.longitudeDelta - 360,
    };

    await emitMapEvent('onRegionChangeComplete', {region, isGesture: true});

    expect(onCameraChange.mock.lastCall[0].zoom).toBeCloseTo(18);
  });
});
