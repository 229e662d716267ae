import type {Coordinates} from '../models/coordinates';
import type {Memo} from '../models/memo';
import {
  getAngleDifferenceDeg,
  getVectorBearingDeg,
  radiansToDegrees,
} from './geo/angles';
import {createLocalFrame, toLocalPoint} from './geo/localFrame';
import type {MarkerAnchor} from './geo/markerPlacement';

/** More rows would cover the street. A farther memo appears as the user approaches it. */
const ROW_COUNT = 2;

type MemoView = {
  position: Coordinates;
  radiusM: number;
  eyeHeightM: number;
  /** In dp, as is `markerSize`. */
  focalLength: number;
  markerSize: {width: number; height: number};
  /** This memo is placed first, at any distance. */
  priorityId: string | null;
};

type MemoPlacement = {
  id: string;
  text: string;
  anchor: MarkerAnchor;
  distanceM: number;
};

/**
 * Places the memos in the radius, nearest first, in rows that do not overlap.
 * The first row lies just below the horizon, clear of the plates above it.
 */
export const layoutMemos = (
  memos: Pick<Memo, 'id' | 'text' | 'lat' | 'lng'>[],
  view: MemoView,
): MemoPlacement[] => {
  const frame = createLocalFrame(view.position);
  const nearbyMemos = [];
  for (const memo of memos) {
    const {east, north} = toLocalPoint(frame, memo);
    const distanceM = Math.hypot(east, north);
    const sortKey = memo.id === view.priorityId ? 0 : distanceM;
    if (sortKey <= view.radiusM) {
      nearbyMemos.push({
        memo,
        distanceM,
        sortKey,
        bearingDeg: getVectorBearingDeg(east, north),
      });
    }
  }
  nearbyMemos.sort((a, b) => a.sortKey - b.sortKey);

  const markerWidthDeg = radiansToDegrees(
    view.markerSize.width / view.focalLength,
  );
  const bearingsByRow = Array.from({length: ROW_COUNT}, (): number[] => []);
  return nearbyMemos.flatMap(
    ({memo: {id, text, lat, lng}, distanceM, bearingDeg}) => {
      const rowIndex = bearingsByRow.findIndex(bearings =>
        bearings.every(
          other =>
            Math.abs(getAngleDifferenceDeg(other, bearingDeg)) >=
            markerWidthDeg,
        ),
      );
      if (rowIndex === -1) {
        return [];
      }
      bearingsByRow[rowIndex].push(bearingDeg);
      const rowHeightM =
        (distanceM * view.markerSize.height) / view.focalLength;
      return {
        id,
        text,
        distanceM,
        anchor: {
          lat,
          lng,
          heightM: view.eyeHeightM + (rowIndex - 1) * rowHeightM,
        },
      };
    },
  );
};
