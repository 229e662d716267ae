import {database} from '../standIns/storage';
import {deviceOutput} from './deviceOutput';
import {simulator, updateSimulator} from './simulator';
import type {SimulatorState} from './simulatorState';

const testHooks = {simulator, updateSimulator, deviceOutput, database};

declare global {
  interface Window {
    testHooks: typeof testHooks;
  }
}

type Seed = {rows: Record<string, string>; state: Partial<SimulatorState>};

/** Applies, once, the seed that a browser test left in sessionStorage, and exposes the simulator to it. */
export const installTestHooks = async (): Promise<void> => {
  const seed: Seed | null = JSON.parse(
    sessionStorage.getItem('seed') ?? 'null',
  );
  if (seed) {
    sessionStorage.removeItem('seed');
    updateSimulator(seed.state);
    await database.clear();
    await database.setMany(seed.rows);
  }
  window.testHooks = testHooks;
};
