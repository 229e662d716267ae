const MAX_BYTECODE_BYTES = 6_000_000;

const DEVELOPMENT_PATH_PATTERN = /^(dev|test)[\\/]/;

/** `modulePaths` are relative to the project directory. */
export const findBundleProblems = (
  modulePaths: string[],
  sizeBytes: number,
): string[] => {
  const problems = modulePaths
    .filter(modulePath => DEVELOPMENT_PATH_PATTERN.test(modulePath))
    .map(modulePath => `contains the development module ${modulePath}`);
  if (!modulePaths.includes('index.js')) {
    problems.push('lists no module index.js, so its paths cannot be checked');
  }
  if (sizeBytes > MAX_BYTECODE_BYTES) {
    problems.push(`has ${sizeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}`);
  }
  return problems;
};
