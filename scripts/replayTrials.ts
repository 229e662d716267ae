import {parseArgs} from 'node:util';
import {readAreaTiles} from './readAreaFile';
import {runCommand} from './runCommand';
import {createTrialPredictor} from './trials/predictTrial';
import {readTrials} from './trials/readTrials';

const USAGE = `Usage: npm run -s replay-trials -- AREA.json TRIALS.jsonl [--nearest-point]

Prints what the reticle shows for each sensor reading, one JSON object a line.
--nearest-point ignores the building outlines, which gives the baseline.`;

const replayTrials = () => {
  const {values, positionals} = parseArgs({
    options: {'nearest-point': {type: 'boolean'}},
    allowPositionals: true,
  });
  if (positionals.length !== 2) {
    throw new Error(USAGE);
  }
  const [areaPath, trialsPath] = positionals;
  const trials = readTrials(trialsPath);
  const tiles = readAreaTiles(areaPath);
  const predictTrial = createTrialPredictor(
    values['nearest-point']
      ? tiles.map(tile => ({...tile, outlines: []}))
      : tiles,
  );
  console.log(
    trials.map(trial => JSON.stringify(predictTrial(trial))).join('\n'),
  );
};

runCommand(replayTrials);
