import {radiansToDegrees} from '../geo/angles';
import type {ScreenPoint} from '../geo/projection';
import {estimateTextWidth, getScreenDistance, type MapLabel} from './mapLabel';

const SAMPLE_SPACING = 16;
/** A section of a street is straight enough for text above this chord-to-arc ratio. */
const MIN_STRAIGHTNESS = 0.99;

/** Points along a polyline, SAMPLE_SPACING apart. */
const resampleLine = (points: ScreenPoint[]): ScreenPoint[] => {
  const samples = [];
  let offset = 0;
  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1];
    const end = points[index];
    const length = getScreenDistance(start, end);
    for (; offset < length; offset += SAMPLE_SPACING) {
      samples.push({
        x: start.x + ((end.x - start.x) * offset) / length,
        y: start.y + ((end.y - start.y) * offset) / length,
      });
    }
    offset -= length;
  }
  return samples;
};

/** A label on every straight section of a street that is long enough for its name. */
export const getStreetLabelCandidates = (
  {name, points}: {name: string; points: ScreenPoint[]},
  fontSize: number,
): MapLabel[] => {
  const samples = resampleLine(points);
  const stepCount = Math.ceil(
    estimateTextWidth(name, fontSize) / SAMPLE_SPACING,
  );
  const minChord = stepCount * SAMPLE_SPACING * MIN_STRAIGHTNESS;
  const candidates = [];
  for (let index = stepCount; index < samples.length; index++) {
    const start = samples[index - stepCount];
    const end = samples[index];
    if (getScreenDistance(start, end) >= minChord) {
      const slope = (end.y - start.y) / (end.x - start.x);
      candidates.push({
        x: (start.x + end.x) / 2,
        y: (start.y + end.y) / 2,
        text: name,
        angleDeg: radiansToDegrees(Math.atan(slope)),
      });
    }
  }
  return candidates;
};
