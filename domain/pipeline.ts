export const STAGE_NAMES = ['gps', 'tracking', 'data', 'labels'] as const;

export type StageName = (typeof STAGE_NAMES)[number];

type StageFailure =
  | 'noFix'
  | 'noCamera'
  | 'interrupted'
  | 'sessionError'
  | 'noOrientation'
  | 'magneticDisturbance'
  | 'geocoderOnly'
  | 'noData'
  | 'noAddressesInRange';

export type Stage =
  | {status: 'waiting' | 'ok'}
  | {status: 'failed'; reason: StageFailure};

export type Pipeline = {
  stages: Record<StageName, Stage>;
  /** Where the pipeline stopped. */
  failure: StageFailure | null;
};

/** Without a tile the geocoder works alone; there is no data only when it fails too. */
export const getDataStage = (
  tileStatus: Stage['status'],
  hasGeocoderFailed: boolean,
): Stage =>
  tileStatus === 'failed'
    ? {status: 'failed', reason: hasGeocoderFailed ? 'noData' : 'geocoderOnly'}
    : {status: tileStatus};

/** Every stage after the first that is not ok is waiting. */
export const resolvePipeline = (
  reportedStages: Record<StageName, Stage>,
): Pipeline => {
  const stages = {...reportedStages};
  let stoppedStage: Stage | undefined;
  for (const name of STAGE_NAMES) {
    if (stoppedStage) {
      stages[name] = {status: 'waiting'};
    } else if (stages[name].status !== 'ok') {
      stoppedStage = stages[name];
    }
  }
  return {
    stages,
    failure: stoppedStage?.status === 'failed' ? stoppedStage.reason : null,
  };
};
