import GUI from 'lil-gui';
import * as v from 'valibot';
import {DAY_MS} from '../../domain/durations';
import {coordinatesSchema} from '../../models/coordinates';
import {previewArea} from '../simulator/previewArea';
import {resetToFreshInstall} from '../simulator/seed';
import {simulator, updateSimulator} from '../simulator/simulator';
import {
  MAX_FONT_SCALE,
  SIMULATOR_OPTIONS,
  type OptionName,
  type SimulatorState,
} from '../simulator/simulatorState';
import {showSystemNotice} from '../standIns/systemNotice';

const CLOCK_OFFSETS_MS = {
  '1 day back': -DAY_MS,
  Now: 0,
  '2 minutes ahead': 120_000,
  '8 days ahead': 8 * DAY_MS,
  '29 days ahead': 29 * DAY_MS,
  '31 days ahead': 31 * DAY_MS,
  '400 days ahead': 400 * DAY_MS,
};
const LANGUAGE_TAGS = ['en-GB', 'en-US', 'ja-JP', 'es-ES', 'de-DE'];
const FONT_SCALES = {
  '100%': 1,
  '135%': 1.35,
  '200%': 2,
  Largest: MAX_FONT_SCALE,
};

/** On a phone these change outside the app, which notices on its return to the foreground. */
const SYSTEM_SETTINGS: string[] = [
  'cameraPermission',
  'locationPermission',
  'languageTag',
  'clockOffsetMs',
  'billing',
] satisfies (keyof SimulatorState)[];

const changeSetting = (name: string, value: unknown): void => {
  const {isInBackground} = simulator.getValue();
  if (SYSTEM_SETTINGS.includes(name)) {
    updateSimulator({isInBackground: true});
  }
  updateSimulator({isInBackground, [name]: value});
};

const submitPosition = (text: string): void => {
  const [lat, lng, ...rest] = text.match(/[^\s,;]+/g)?.map(Number) ?? [];
  const position = {lat, lng};
  if (rest.length === 0 && v.is(coordinatesSchema, position)) {
    updateSimulator({position});
  } else {
    showSystemNotice('Type latitude, longitude: 51.4626, -2.5626');
  }
};

/** `noCamera` becomes "No camera". */
const formatIdentifier = (identifier: string): string =>
  identifier[0].toUpperCase() +
  identifier.slice(1).replace(/[A-Z]/g, ' $&').toLowerCase();

const labelOptions = (values: readonly string[]) =>
  Object.fromEntries(values.map(value => [formatIdentifier(value), value]));

export const createPanel = (container: HTMLElement): void => {
  const {name: areaName, poses} = previewArea;
  const panel = new GUI({container, title: `Simulator: ${areaName}`});
  // lil-gui edits these two objects in place.
  const state = {...simulator.getValue()};
  const commands = {
    poseName: 'Choose…',
    positionText: '',
    restartApp: () => window.location.reload(),
    resetToFreshInstall,
  };
  const addOptions = (group: GUI, names: OptionName[]) =>
    names.forEach(name =>
      group
        .add(state, name, labelOptions(SIMULATOR_OPTIONS[name]))
        .name(formatIdentifier(name)),
    );

  const gps = panel.addFolder('Location');
  gps
    .add(commands, 'poseName', labelOptions(Object.keys(poses)))
    .name('Go to')
    .onChange((poseName: string) => updateSimulator(poses[poseName]));
  gps
    .add(commands, 'positionText')
    .name('Position')
    .onFinishChange(submitPosition);
  gps.add(state, 'accuracyM', 1, 100, 1).name('Accuracy (m)');
  gps.add(state, 'hasFix').name('GPS fix');

  const sensors = panel.addFolder('Camera and sensors');
  sensors.add(state, 'headingDeg', 0, 360, 1).name('Heading (°)').decimals(0);
  sensors.add(state, 'pitchDeg', -90, 90, 1).name('Pitch (°)').decimals(0);
  sensors.add(state, 'isWallDetectionOn').name('Wall detection');
  addOptions(sensors, ['tracking', 'camera']);

  addOptions(panel.addFolder('Services'), ['network', 'geocoder', 'billing']);
  addOptions(panel.addFolder('Permissions'), [
    'cameraPermission',
    'locationPermission',
    'photoPermission',
    'promptAnswer',
  ]);

  const phone = panel.addFolder('Phone');
  phone.add(state, 'clockOffsetMs', CLOCK_OFFSETS_MS).name('Clock');
  phone.add(state, 'languageTag', LANGUAGE_TAGS).name('Language');
  phone.add(state, 'fontScale', FONT_SCALES).name('Text size');
  addOptions(phone, ['storage']);
  phone.add(state, 'isInBackground').name('App in background');
  phone.add(commands, 'restartApp').name('Restart app');
  phone.add(commands, 'resetToFreshInstall').name('Reset to fresh install');

  panel.onChange(({object, property, value}) => {
    if (object === state) {
      changeSetting(property, value);
    }
  });

  const showState = () => {
    const {lat, lng} = Object.assign(state, simulator.getValue()).position;
    commands.poseName = 'Choose…';
    commands.positionText = `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
    panel.controllersRecursive().forEach(control => control.updateDisplay());
  };
  showState();
  simulator.subscribe(showState);
};
