import {database} from '../standIns/storage';
import {INITIAL_STATE, updateSimulator} from './simulator';
import type {SimulatorState} from './simulatorState';

/** Left in sessionStorage, by the panel or a browser test, to replace all stored data at the next launch. */
type Seed = {rows: Record<string, string>; state: Partial<SimulatorState>};

const SEED_KEY = 'seed';

export const applySeed = async (): Promise<void> => {
  const seed: Seed | null = JSON.parse(
    sessionStorage.getItem(SEED_KEY) ?? 'null',
  );
  if (seed) {
    sessionStorage.removeItem(SEED_KEY);
    updateSimulator({...INITIAL_STATE, ...seed.state});
    await database.clear();
    await database.setMany(seed.rows);
  }
};

export const resetToFreshInstall = (): void => {
  sessionStorage.setItem(SEED_KEY, JSON.stringify({rows: {}, state: {}}));
  window.location.reload();
};
