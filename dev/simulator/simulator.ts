import {createObservable, type Observable} from '../../utils/observable';
import {DEMO_POSES} from '../demoTown/poses';
import {createInitialState, type SimulatorState} from './simulatorState';

const STORAGE_KEY = 'simulator';

const readState = (): SimulatorState => ({
  ...createInitialState(DEMO_POSES.terrace),
  ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
});

const state = createObservable(readState());

// The panel and the app are separate documents that share localStorage.
window.addEventListener('storage', () => state.setValue(readState()));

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
