import axios from 'axios';
import {createFakeBilling} from '../../dev/standIns/fakeBilling';
import type {Services} from '../../services/interfaces/services';
import {createObservable} from '../../utils/observable';
import {ORIGIN} from '../builders';
import {createFakeCamera} from './fakeCamera';
import {fakeGeocoder} from './fakeGeocoder';
import {createMemoryStorage} from './memoryStorage';

/** A phone at ORIGIN with every permission granted and no reachable server. */
export const createFakeServices = (
  overrides: Partial<Services> = {},
): Services => {
  const clock = overrides.clock ?? {getTimeMs: () => Date.now()};
  return {
    billing: createFakeBilling(() => 'none', clock),
    camera: createFakeCamera(),
    clock,
    config: {
      appVersion: '1.0.0',
      overpassUrl: 'http://127.0.0.1/api/interpreter',
    },
    geocoder: fakeGeocoder,
    haptics: {playTick: jest.fn(), playSuccess: jest.fn()},
    httpClient: axios.create({
      adapter: () => Promise.reject(new Error('Network Error')),
    }),
    isOnline: createObservable(true),
    keepAwake: {activate: jest.fn(), deactivate: jest.fn()},
    location: {
      watchPosition: onFix => {
        onFix({...ORIGIN, accuracyM: 4, timestampMs: clock.getTimeMs()});
        return () => {};
      },
    },
    permissions: {
      checkCamera: jest.fn().mockResolvedValue('granted'),
      requestCamera: jest.fn().mockResolvedValue('granted'),
      checkLocation: jest.fn().mockResolvedValue('granted'),
      requestLocation: jest.fn().mockResolvedValue('granted'),
      openAppSettings: jest.fn().mockResolvedValue(undefined),
      openLocationSettings: jest.fn().mockResolvedValue(undefined),
    },
    photoLibrary: {savePhoto: jest.fn().mockResolvedValue('saved')},
    sharing: {
      shareText: jest.fn().mockResolvedValue(undefined),
      sharePhoto: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
    },
    storage: createMemoryStorage(),
    systemSettings: {
      getLanguageTags: () => ['en-GB'],
      fontScale: createObservable(1),
      setAppearance: jest.fn(),
    },
    ...overrides,
  };
};
