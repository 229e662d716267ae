import * as v from 'valibot';
import {createLocalFrame} from '../../domain/geo/localFrame';
import {getTileKeysInRadius} from '../../domain/geo/tiles';
import {getOrCompute} from '../../domain/scene/getOrCompute';
import {tileSchema, type Tile} from '../../models/tile';
import {createObservable} from '../../utils/observable';
import {observeSimulator, simulator} from '../simulator/simulator';
import {
  buildStreetModel,
  VIEW_DISTANCE_M,
  type StreetModel,
} from './streetModel';

/** The model is rebuilt in each cell of this grid, about every 50 m. */
const CELLS_PER_DEGREE = 2000;

const cellKey = observeSimulator(({position: {lat, lng}}) =>
  [lat, lng].map(degrees => Math.round(degrees * CELLS_PER_DEGREE)).join(),
);

const tileRequests = new Map<string, Promise<Tile>>();

/** Bypasses the simulated network: a camera sees the street offline too. */
const fetchTile = async (tileKey: string): Promise<Tile> => {
  const response = await fetch(`/scenery/${tileKey}`);
  return v.parse(
    tileSchema,
    response.ok ? await response.json() : {tileKey, points: []},
  );
};

/** The street around the simulated position, once `followPosition` has been called. */
export const nearbyStreet = createObservable<StreetModel>({
  frame: createLocalFrame(simulator.getValue().position),
  walls: [],
  roads: [],
  isPaved: false,
});

const loadStreet = async (): Promise<void> => {
  const requestedCellKey = cellKey.getValue();
  const {position} = simulator.getValue();
  const tiles = await Promise.all(
    getTileKeysInRadius(position, VIEW_DISTANCE_M).map(tileKey =>
      getOrCompute(tileRequests, tileKey, () => fetchTile(tileKey)),
    ),
  );
  if (cellKey.getValue() === requestedCellKey) {
    nearbyStreet.setValue(buildStreetModel(tiles, position));
  }
};

export const followPosition = (): void => {
  cellKey.subscribe(loadStreet);
  loadStreet();
};
