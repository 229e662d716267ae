export type Settings = {
  radiusM: number;
  maxLabels: number;
  eyeHeightM: number;
  miniMapSize: 'S' | 'M' | 'L';
  language: 'auto' | 'en' | 'ja' | 'es';
  appearance: 'system' | 'light' | 'dark';
  /** The mini-map's corner: 0 is left or top, 1 is right or bottom. */
  miniMapPos: {x: number; y: number};
};

export const DEFAULT_SETTINGS: Settings = {
  radiusM: 100,
  maxLabels: 20,
  eyeHeightM: 1.5,
  miniMapSize: 'M',
  language: 'auto',
  appearance: 'system',
  miniMapPos: {x: 1, y: 0},
};
