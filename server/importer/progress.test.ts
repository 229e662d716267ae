import {createProgress} from './progress';

let lines;
let progress;

beforeEach(() => {
  jest.useFakeTimers();
  lines = [];
  progress = createProgress(line => lines.push(line));
});

afterEach(() => jest.useRealTimers());

test('prints the row count at most every 5 s', () => {
  progress.startStep('Reading towns.csv');

  progress.addCount(2000);
  jest.advanceTimersByTime(5000);
  progress.addCount(2000);
  progress.addCount(2000);

  expect(lines).toEqual(['Reading towns.csv', 'Reading towns.csv: 4,000 rows']);
});

test('prints a percentage for a step with a total', () => {
  progress.startStep('Writing tiles', 200);

  jest.advanceTimersByTime(5000);
  progress.addCount(50);

  expect(lines).toEqual(['Writing tiles', 'Writing tiles: 25%']);
});
