const PRINT_INTERVAL_MS = 2000;

export type ProgressReporter = (step: string, count: number) => void;

/** Counts by description, in the order in which they are printed. */
export type ImportSummary = Record<string, number>;

const formatCount = (description: string, count: number) =>
  `${description}: ${count.toLocaleString('en')}`;

/** Prints to standard error at the start of each step, and then at intervals. */
export const createProgressPrinter = (): ProgressReporter => {
  let printed = {step: '', timeMs: 0};
  return (step, count) => {
    if (
      step !== printed.step ||
      Date.now() - printed.timeMs >= PRINT_INTERVAL_MS
    ) {
      printed = {step, timeMs: Date.now()};
      console.error(`${formatCount(step, count)} so far`);
    }
  };
};

export const printSummary = (summary: ImportSummary): void =>
  Object.entries(summary).forEach(([description, count]) =>
    console.log(formatCount(description, count)),
  );
