const PRINT_INTERVAL_MS = 5000;

export type Progress = {
  /** With `totalCount` the step's progress is a percentage; without, a row count. */
  startStep(description: string, totalCount?: number): void;
  addCount(count: number): void;
};

/** Counts by description, in the order in which they are printed. */
export type ImportSummary = Record<string, number>;

const formatCount = (count: number) => count.toLocaleString('en');

/** Prints a line at the start of each step, and then at intervals. */
export const createProgress = (printLine: (line: string) => void): Progress => {
  let step = {description: '', totalCount: 0, count: 0, printedAtMs: 0};
  return {
    startStep: (description, totalCount = 0) => {
      step = {description, totalCount, count: 0, printedAtMs: Date.now()};
      printLine(description);
    },
    addCount: count => {
      step.count += count;
      if (Date.now() - step.printedAtMs < PRINT_INTERVAL_MS) {
        return;
      }
      step.printedAtMs = Date.now();
      const amount = step.totalCount
        ? `${Math.floor((100 * step.count) / step.totalCount)}%`
        : `${formatCount(step.count)} rows`;
      printLine(`${step.description}: ${amount}`);
    },
  };
};

export const formatSummary = (summary: ImportSummary): string =>
  Object.entries(summary)
    .map(([description, count]) => `${description}: ${formatCount(count)}`)
    .join('\n');
