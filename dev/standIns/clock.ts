import type {Clock} from '../../services/interfaces/services';
import {simulator} from '../simulator/simulator';

export const clock: Clock = {
  getTimeMs: () => Date.now() + simulator.getValue().clockOffsetMs,
};
