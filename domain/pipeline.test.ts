import {getDataStage, resolvePipeline} from './pipeline';

const OK = {status: 'ok'};
const WAITING = {status: 'waiting'};
const ALL_OK = {gps: OK, tracking: OK, data: OK, labels: OK};

test('has no failure when every stage is ok', () => {
  expect(resolvePipeline(ALL_OK)).toEqual({stages: ALL_OK, failure: null});
});

test('stops at the first failed stage', () => {
  const tracking = {status: 'failed', reason: 'noOrientation'};
  const data = {status: 'failed', reason: 'noData'};

  expect(resolvePipeline({...ALL_OK, tracking, data})).toEqual({
    stages: {gps: OK, tracking, data: WAITING, labels: WAITING},
    failure: 'noOrientation',
  });
});

test('does not report a failure that follows a waiting stage', () => {
  const labels = {status: 'failed', reason: 'noAddressesInRange'};

  expect(
    resolvePipeline({...ALL_OK, data: WAITING, labels}).failure,
  ).toBeNull();
});

test.each([
  ['ok', true, OK],
  ['waiting', false, WAITING],
  ['failed', false, {status: 'failed', reason: 'geocoderOnly'}],
  ['failed', true, {status: 'failed', reason: 'noData'}],
])(
  'tileStatus %s and hasGeocoderFailed %s give %j',
  (tileStatus, hasGeocoderFailed, expected) => {
    expect(getDataStage(tileStatus, hasGeocoderFailed)).toEqual(expected);
  },
);
