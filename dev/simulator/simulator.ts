import {createObservable, type Observable} from '../../utils/observable';
import {previewArea} from './previewArea';
import {createInitialState, type SimulatorState} from './simulatorState';

const STORAGE_KEY = `simulator:${previewArea.name}`;

export const INITIAL_STATE = createInitialState(
  Object.values(previewArea.poses)[0],
);

const parseState = (json: string | null): SimulatorState => ({
  ...INITIAL_STATE,
  ...JSON.parse(json ?? '{}'),
});

const state = createObservable(parseState(localStorage.getItem(STORAGE_KEY)));

// The panel and the app are separate documents that share localStorage.
window.addEventListener('storage', ({key, newValue}) => {
  if (key === STORAGE_KEY) {
    state.setValue(parseState(newValue));
  }
});

export const simulator: Observable<SimulatorState> = state;

export const updateSimulator = (changes: Partial<SimulatorState>): void => {
  const nextState = {...state.getValue(), ...changes};
  localStorage.setItem(STORAGE_KEY, JSON.stringify(nextState));
  state.setValue(nextState);
};

/** An observable that notifies only when the selected value changes. */
export const observeSimulator = <Value>(
  selectValue: (state: SimulatorState) => Value,
): Observable<Value> => {
  const selection = createObservable(selectValue(state.getValue()));
  state.subscribe(() => selection.setValue(selectValue(state.getValue())));
  return selection;
};
