import type {Pose} from '../demoTown/poses';
import {BILLING_SCENARIOS} from '../standIns/fakeBilling';

/** The values of each enumerated setting. */
export const SIMULATOR_OPTIONS = {
  tracking: ['ok', 'waiting', 'noOrientation', 'magneticDisturbance'],
  camera: ['running', 'starting', 'noCamera', 'interrupted', 'sessionError'],
  /** `unreachable` keeps the network interface up and fails every request. */
  network: ['online', 'slow', 'unreachable', 'offline'],
  geocoder: ['ok', 'refusal', 'timeout'],
  storage: ['ok', 'writeError', 'readError'],
  cameraPermission: ['granted', 'denied', 'blocked'],
  locationPermission: [
    'granted',
    'approximate',
    'denied',
    'blocked',
    'servicesOff',
  ],
  photoPermission: ['granted', 'blocked'],
  /** The user's answer to each system permission prompt. */
  promptAnswer: ['granted', 'approximate', 'denied', 'blocked'],
  billing: BILLING_SCENARIOS,
} as const;

export type OptionName = keyof typeof SIMULATOR_OPTIONS;

export type SimulatorState = Pose & {
  [Name in OptionName]: (typeof SIMULATOR_OPTIONS)[Name][number];
} & {
  hasFix: boolean;
  accuracyM: number;
  isWallDetectionOn: boolean;
  isInBackground: boolean;
  clockOffsetMs: number;
  languageTag: string;
  fontScale: number;
};

/** React Native's multiplier for the largest accessibility text size of iOS. */
export const MAX_FONT_SCALE = 3.571;

/** A working phone on which the app has not yet asked for a permission. */
export const createInitialState = (pose: Pose): SimulatorState => ({
  ...pose,
  hasFix: true,
  accuracyM: 4,
  isWallDetectionOn: true,
  tracking: 'ok',
  camera: 'running',
  network: 'online',
  geocoder: 'ok',
  storage: 'ok',
  cameraPermission: 'denied',
  locationPermission: 'denied',
  photoPermission: 'granted',
  promptAnswer: 'granted',
  billing: 'none',
  isInBackground: false,
  clockOffsetMs: 0,
  languageTag: 'en-GB',
  fontScale: 1,
});
