import {screen} from '@testing-library/react-native';
import axios from 'axios';
import {DAY_MS} from '../../domain/durations';
import {createMemoryStorage} from '../../test/fakes/memoryStorage';
import {renderLaunched} from '../../test/renderLaunched';
import {selectAccess} from '../slices/entitlementSlice';

beforeAll(() => jest.useFakeTimers());

const getDate = day => new Date(Date.UTC(2027, 0, 1) + day * DAY_MS);

const createServer = date =>
  jest.fn(async () => ({status: 404, headers: {date: date?.toUTCString()}}));

/** Installs the app, launches it once on each of `deviceDays`, and returns the last access. */
const launchOnDays = async (deviceDays, server) => {
  const storage = createMemoryStorage();
  const httpClient = axios.create({adapter: server});
  let access;
  for (const day of deviceDays) {
    jest.setSystemTime(getDate(day));
    const {store} = await renderLaunched(null, {storage, httpClient});
    access = selectAccess(store.getState());
    screen.unmount();
  }
  return access;
};

test('the trial continues after a clock that was a year ahead is corrected', async () => {
  const access = await launchOnDays([0, 365, 4], createServer(getDate(4)));

  expect(access).toEqual({kind: 'trial', daysLeft: 26});
});

test('a trial that began under a clock that was ahead keeps its elapsed days', async () => {
  const access = await launchOnDays([365, 368, 3], createServer(getDate(3)));

  expect(access).toEqual({kind: 'trial', daysLeft: 27});
});

test('a server that is ahead of every reading takes no trial days', async () => {
  const access = await launchOnDays([0, 4, 3], createServer(getDate(90)));

  expect(access).toEqual({kind: 'trial', daysLeft: 26});
});

test.each([
  ['reports day 40', createServer(getDate(40))],
  ['sends no Date header', createServer(undefined)],
  ['is unreachable', () => Promise.reject(new Error('Network Error'))],
])(
  'a clock set back from day 40 restores no trial when the server %s',
  async (_description, server) => {
    expect(await launchOnDays([0, 40, 4], server)).toEqual({kind: 'free'});
  },
);

test('sends no request while the clock runs forward', async () => {
  const server = createServer(getDate(4));

  await launchOnDays([0, 4], server);

  expect(server).not.toHaveBeenCalled();
});
