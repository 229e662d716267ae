import {useObservable} from '../utils/useObservable';
import {useServices} from './ServicesContext';

/** From this multiplier on, rows stack and button captions give way to icons. */
const LARGE_TEXT_SCALE = 1.4;

export const useFontScale = (): number =>
  useObservable(useServices().systemSettings.fontScale);

export const useIsLargeText = (): boolean => useFontScale() >= LARGE_TEXT_SCALE;
