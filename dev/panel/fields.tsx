import {useObservable} from '../../utils/useObservable';
import {simulator, updateSimulator} from '../simulator/simulator';
import {
  SIMULATOR_OPTIONS,
  type OptionName,
  type SimulatorState,
} from '../simulator/simulatorState';

type SettingName<Value> = {
  [Name in keyof SimulatorState]: SimulatorState[Name] extends Value
    ? Name
    : never;
}[keyof SimulatorState];

type FieldProps<Value> = {label: string; name: SettingName<Value>};

/** On a phone these change outside the app, which notices on its return to the foreground. */
const SYSTEM_SETTINGS: (keyof SimulatorState)[] = [
  'cameraPermission',
  'locationPermission',
  'languageTag',
  'clockOffsetMs',
  'billing',
];

const changeSetting = (name: keyof SimulatorState, value: unknown): void => {
  if (SYSTEM_SETTINGS.includes(name) && !simulator.getValue().isInBackground) {
    updateSimulator({isInBackground: true});
    updateSimulator({[name]: value, isInBackground: false});
  } else {
    updateSimulator({[name]: value});
  }
};

/** `noCamera` becomes "No camera". */
export const formatIdentifier = (identifier: string): string =>
  identifier[0].toUpperCase() +
  identifier.slice(1).replace(/[A-Z]/g, ' $&').toLowerCase();

type SelectFieldProps = FieldProps<string | number> & {
  /** Values by label. */
  options: Record<string, string | number>;
};

export const SelectField = ({label, name, options}: SelectFieldProps) => {
  const state = useObservable(simulator);
  return (
    <label>
      {label}
      <select
        value={state[name]}
        onChange={({target}) =>
          changeSetting(name, Object.values(options)[target.selectedIndex])
        }>
        {Object.entries(options).map(([text, value]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
};

export const EnumField = ({label, name}: {label: string; name: OptionName}) => {
  const entries = SIMULATOR_OPTIONS[name].map(value => [
    formatIdentifier(value),
    value,
  ]);
  return (
    <SelectField
      label={label}
      name={name}
      options={Object.fromEntries(entries)}
    />
  );
};

export const CheckboxField = ({label, name}: FieldProps<boolean>) => {
  const state = useObservable(simulator);
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={state[name]}
        onChange={({target}) => changeSetting(name, target.checked)}
      />
    </label>
  );
};

type RangeFieldProps = FieldProps<number> & {
  min: number;
  max: number;
  unit: string;
};

export const RangeField = ({label, name, min, max, unit}: RangeFieldProps) => {
  const value = Math.round(useObservable(simulator)[name]);
  return (
    <label>
      {`${label} ${value}${unit}`}
      <input
        type="range"
        min={min}
        max={max}
        value={value}
        onChange={({target}) => changeSetting(name, target.valueAsNumber)}
      />
    </label>
  );
};
