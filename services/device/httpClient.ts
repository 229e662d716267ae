import axios, {type AxiosInstance} from 'axios';
import {Platform} from 'react-native';

/** Overpass answers 406 to a stock User-Agent. */
export const createHttpClient = (appVersion: string): AxiosInstance => {
  const platformName = Platform.OS === 'ios' ? 'iOS' : 'Android';
  return axios.create({
    headers: {'User-Agent': `Doorplate/${appVersion} (${platformName})`},
    // React Native stores and sends cookies by default.
    withCredentials: false,
  });
};
