// Guards the accuracy on the demo town, under seeded sensor error of typical size.
import fc from 'fast-check';
import {createEastonElements} from '../../dev/demoTown/easton';
import {getVectorBearingDeg, radiansToDegrees} from '../../domain/geo/angles';
import {toCoordinates} from '../../domain/geo/localFrame';
import {readOsmElements} from '../../domain/osm/readOsmElements';
import {splitIntoTiles} from '../../domain/osm/splitIntoTiles';
import {getAnchor} from '../../domain/scene/anchors';
import {buildScene} from '../../domain/scene/buildScene';
import {
  getDirection,
  getPlanarDistanceM,
  translatePoint,
} from '../../domain/scene/planar';
import {findNearbyStreets} from '../../domain/scene/streets';
import {createTrialPredictor} from './predictTrial';

const TRIAL_COUNT = 1000;

const tiles = splitIntoTiles(
  readOsmElements(createEastonElements(), '2027-01-01T00:00:00.000Z'),
);
const scene = buildScene(tiles);

const uniforms = fc
  .noBias(fc.integer({min: 1, max: 1e6}))
  .map(value => value / 1e6);
const normals = fc
  .tuple(uniforms, uniforms)
  .map(([u, v]) => Math.sqrt(-2 * Math.log(u)) * Math.cos(2 * Math.PI * v));

/** Stands in the street within 3 m of opposite a door, and aims at its foot, its middle or above it. */
const createTrial = (
  {stance, eastError, northError, headingError, pitchError},
  index,
) => {
  const point = scene.points[index % scene.points.length];
  const door = getAnchor(scene, point);
  const {nearestPoint} = findNearbyStreets(scene, door, 50).find(
    ({street}) => street.name === point.street,
  );
  const eye = translatePoint(nearestPoint, getDirection(360 * stance), 3);
  const riseM = [-1.5, 0, 1.5][index % 3];
  return {
    id: index,
    expectedId: point.id,
    reading: {
      ...toCoordinates(scene.frame, {
        east: eye.east + 2.8 * eastError,
        north: eye.north + 2.8 * northError,
      }),
      accuracyM: 4.5,
      headingDeg:
        getVectorBearingDeg(door.east - eye.east, door.north - eye.north) +
        6.5 * headingError,
      pitchDeg:
        radiansToDegrees(Math.atan2(riseM, getPlanarDistanceM(eye, door))) +
        pitchError,
    },
  };
};

const trials = fc
  .sample(
    fc.record({
      stance: uniforms,
      eastError: normals,
      northError: normals,
      headingError: normals,
      pitchError: normals,
    }),
    TRIAL_COUNT,
  )
  .map(createTrial);

const replayTrials = areaTiles => {
  const predictTrial = createTrialPredictor(areaTiles);
  return trials.map(trial => {
    const {candidateIds, confidence} = predictTrial(trial);
    return {
      rank: candidateIds.indexOf(trial.expectedId),
      isUnambiguous: candidateIds.length === 1 && confidence === 'high',
    };
  });
};

const getPercent = (results, predicate) =>
  (100 * results.filter(predicate).length) / results.length;
const isRightFirst = ({rank}) => rank === 0;

const results = replayTrials(tiles);

test('the target is right for at least 69% of aims', () => {
  expect(getPercent(results, isRightFirst)).toBeGreaterThanOrEqual(69);
});

test('the right number is on the card for at least 98% of aims', () => {
  expect(getPercent(results, ({rank}) => rank >= 0)).toBeGreaterThanOrEqual(98);
});

test('a wrong number is shown as unambiguous for at most 0.5% of aims', () => {
  expect(
    getPercent(results, ({rank, isUnambiguous}) => isUnambiguous && rank !== 0),
  ).toBeLessThanOrEqual(0.5);
});

test('at least 18% of aims are unambiguous', () => {
  expect(
    getPercent(results, ({isUnambiguous}) => isUnambiguous),
  ).toBeGreaterThanOrEqual(18);
});

test('the target beats the nearest point by 15 percentage points', () => {
  const baseline = replayTrials(tiles.map(tile => ({...tile, outlines: []})));

  expect(getPercent(results, isRightFirst)).toBeGreaterThan(
    getPercent(baseline, isRightFirst) + 15,
  );
});
