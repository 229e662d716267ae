import {act, renderHook} from '@testing-library/react-native';
import {DAY_MS} from '../domain/durations';
import {offsetFromOrigin, ORIGIN} from '../test/builders';
import {startTileServices} from '../test/tileServices';
import {ServicesContext} from './ServicesContext';
import {useGeocodedAddress} from './useGeocodedAddress';

const buildAnswer = houseNumber => ({
  houseNumber,
  fullAddress: `${houseNumber} Orchard Lane`,
});
const answerAfter = (delayMs, houseNumber) => () =>
  new Promise(resolve =>
    setTimeout(resolve, delayMs, buildAnswer(houseNumber)),
  );

/** Answers with house number 1, then 2, and so on. */
let reverse;
let services;

beforeAll(() => jest.useFakeTimers());

beforeEach(() => {
  reverse = jest.fn(async () => buildAnswer(String(reverse.mock.calls.length)));
  services = startTileServices({geocoder: {reverse}});
});

const restartApp = () => {
  services = startTileServices({
    geocoder: {reverse},
    storage: services.storage,
  });
};

const renderGeocoding = position =>
  renderHook(props => useGeocodedAddress(props), {
    initialProps: position,
    wrapper: ({children}) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Aims at `position` for 2 s, and returns the state at the end. */
const aimAt = async position => {
  const {result, unmount} = renderGeocoding(position);
  await advanceTime(2000);
  unmount();
  return result.current;
};

test('is idle without a position', async () => {
  expect(await aimAt(null)).toEqual({status: 'idle'});
});

test('answers with a reverse-geocoded point at the position', async () => {
  expect(await aimAt(ORIGIN)).toMatchObject({
    status: 'ok',
    point: {...ORIGIN, houseNumber: '1', source: 'reverse'},
  });
});

test('sends no request while the aim pans for 60 s', async () => {
  const {rerender} = renderGeocoding(ORIGIN);

  for (let step = 0; step < 600; step++) {
    rerender(
      offsetFromOrigin(15 * Math.sin(step / 20), 15 * Math.cos(step / 20)),
    );
    await advanceTime(100);
  }

  expect(reverse).not.toHaveBeenCalled();
});

test('sends one request for an aim that jitters by half a metre', async () => {
  const {rerender} = renderGeocoding(ORIGIN);

  for (let step = 0; step < 100; step++) {
    rerender(offsetFromOrigin(0.5 * Math.sin(step), 0));
    await advanceTime(100);
  }

  expect(reverse).toHaveBeenCalledTimes(1);
});

test('sends at most 40 requests a minute for a new house each second', async () => {
  const {rerender} = renderGeocoding(ORIGIN);

  for (let second = 0; second < 60; second++) {
    rerender(offsetFromOrigin(6 * second, 0));
    await advanceTime(1000);
  }

  expect(reverse.mock.calls.length).toBeLessThanOrEqual(40);
});

test('keeps one request in flight for two callers', async () => {
  reverse.mockImplementation(answerAfter(4000, '1'));
  renderGeocoding(ORIGIN);
  renderGeocoding(offsetFromOrigin(15, 0));

  await advanceTime(4500);

  expect(reverse).toHaveBeenCalledTimes(1);
});

test('never shows a late reply for a newer target', async () => {
  reverse
    .mockImplementationOnce(answerAfter(3000, '1'))
    .mockImplementationOnce(answerAfter(3000, '2'));
  const {result, rerender} = renderGeocoding(ORIGIN);
  await advanceTime(1000);

  rerender(offsetFromOrigin(10, 0));
  await advanceTime(3000);
  expect(result.current).toEqual({status: 'pending'});

  await advanceTime(3000);
  expect(result.current.point.houseNumber).toBe('2');
});

test('does not give an answer to the house 4 m along', async () => {
  const {result, rerender} = renderGeocoding(ORIGIN);
  await advanceTime(2000);

  rerender(offsetFromOrigin(4, 0));
  expect(result.current).toEqual({status: 'pending'});

  await advanceTime(2000);
  expect(result.current.point.houseNumber).toBe('2');
});

test('answers at once on returning to a house', async () => {
  await aimAt(ORIGIN);

  expect(renderGeocoding(offsetFromOrigin(1, 0)).result.current.status).toBe(
    'ok',
  );
});

test.each([
  [4900, 'ok'],
  [5100, 'failed'],
])('an answer that takes %i ms gives %s', async (delayMs, expected) => {
  reverse.mockImplementation(answerAfter(delayMs, '1'));
  const {result} = renderGeocoding(ORIGIN);

  await advanceTime(7000);

  expect(result.current.status).toBe(expected);
});

test.each([
  ['after 15 s', () => advanceTime(15_000)],
  [
    'when the network returns',
    () => act(() => services.isOnline.setValue(true)),
  ],
])('repeats a refused request %s', async (_name, triggerRetry) => {
  services.isOnline.setValue(false);
  reverse.mockRejectedValueOnce(new Error('Refused'));
  const {result} = renderGeocoding(ORIGIN);
  await advanceTime(2000);
  expect(result.current.status).toBe('failed');

  await triggerRetry();
  await advanceTime(1000);

  expect(result.current.status).toBe('ok');
});

test.each([
  [29, '1'],
  [31, '2'],
])(
  'after a restart %i days later the answer is number %s',
  async (dayCount, expected) => {
    await aimAt(ORIGIN);

    jest.setSystemTime(Date.now() + dayCount * DAY_MS);
    restartApp();

    expect((await aimAt(ORIGIN)).point.houseNumber).toBe(expected);
  },
);

test('asks again after the cache is cleared', async () => {
  await aimAt(ORIGIN);

  await services.geocoderCache.removePoints();

  expect((await aimAt(ORIGIN)).point.houseNumber).toBe('2');
});
