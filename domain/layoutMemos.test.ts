import {offsetFromOrigin, ORIGIN} from '../test/builders';
import {createViewerPose, getMarkerPlacement} from './geo/markerPlacement';
import {createOrientation} from './geo/orientation';
import {layoutMemos} from './layoutMemos';

const VIEW = {
  position: ORIGIN,
  radiusM: 100,
  eyeHeightM: 1.5,
  focalLength: 600,
  markerSize: {width: 170, height: 44},
  priorityId: null,
};

const buildMemoAt = (id, east, north) => ({
  id,
  text: id,
  ...offsetFromOrigin(east, north),
});

const getOffsetsBelowHorizon = memos => {
  const pose = createViewerPose(createOrientation(0, 0), ORIGIN, 1.5);
  const viewport = {width: 400, height: 800, focalLength: 600};
  return layoutMemos(memos, VIEW).map(
    ({anchor}) =>
      Math.round(getMarkerPlacement(pose, viewport, anchor).y) - 400,
  );
};

test('stacks two memos on one bearing a marker height apart', () => {
  expect(
    getOffsetsBelowHorizon([
      buildMemoAt('near', 0, 8),
      buildMemoAt('far', 0, 30),
    ]),
  ).toEqual([44, 0]);
});

test('leaves out a memo beyond the radius', () => {
  expect(layoutMemos([buildMemoAt('far', 0, 101)], VIEW)).toEqual([]);
});

test('places the priority memo first, also beyond the radius', () => {
  const memos = [buildMemoAt('near', 0, 8), buildMemoAt('far', 0, 500)];

  expect(
    layoutMemos(memos, {...VIEW, priorityId: 'far'}).map(({id}) => id),
  ).toEqual(['far', 'near']);
});
