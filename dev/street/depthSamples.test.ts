import {toLocalPoint} from '../../domain/geo/localFrame';
import {createOrientation, getCameraAxes} from '../../domain/geo/orientation';
import {measureDistanceM} from '../../domain/sensors/measureDistance';
import {createDemoTiles} from '../demoTown/demoTown';
import {DEMO_POSES} from '../demoTown/poses';
import {sampleDepth} from './depthSamples';
import {buildStreetModel} from './streetModel';

const {position, headingDeg} = DEMO_POSES.terrace;
const {frame, walls} = buildStreetModel(createDemoTiles(), position);
const eye = toLocalPoint(frame, position);

test.each([-5, 0, 10])(
  'the opening wall measures 12.3 m at pitch %i°',
  pitchDeg => {
    const samples = sampleDepth(walls, {eye, headingDeg, pitchDeg});

    const axes = getCameraAxes(createOrientation(headingDeg, pitchDeg));
    expect(measureDistanceM(samples, axes)).toBeCloseTo(12.3, 1);
  },
);

test.each([-45, 45])('gives no sample at pitch %i°, off the wall', pitchDeg => {
  expect(sampleDepth(walls, {eye, headingDeg, pitchDeg})).toEqual([]);
});
