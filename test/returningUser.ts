/** The storage rows of a user who completed Welcome, and so began the trial, at `trialStartMs`. */
export const buildReturningUserRows = (
  _trialStartMs: number,
  _settings = {},
): Record<string, string> => ({});
