import axios, {AxiosError} from 'axios';
import type {Geocoder} from '../../services/interfaces/geocoder';
import {fakeGeocoder} from '../../test/fakes/fakeGeocoder';
import {observeSimulator, simulator} from '../simulator/simulator';

const SLOW_NETWORK_LATENCY_MS = 3000;

const simulateNetwork = async (): Promise<void> => {
  const {network} = simulator.getValue();
  if (network === 'slow') {
    await new Promise(resolve => setTimeout(resolve, SLOW_NETWORK_LATENCY_MS));
  } else if (network !== 'online') {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  }
};

export const isOnline = observeSimulator(({network}) => network !== 'offline');

export const httpClient = axios.create();

httpClient.interceptors.request.use(async request => {
  await simulateNetwork();
  // A browser refuses to set this header.
  request.headers.delete('User-Agent');
  return request;
});

export const geocoder: Geocoder = {
  reverse: async (lat, lng) => {
    await simulateNetwork();
    switch (simulator.getValue().geocoder) {
      case 'ok':
        return fakeGeocoder.reverse(lat, lng);
      case 'refusal':
        throw new Error('Simulated geocoder refusal');
      case 'timeout':
        return new Promise(() => {});
    }
  },
};
