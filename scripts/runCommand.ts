/** Runs the body of a command-line script, and reports a failure as its message alone. */
export const runCommand = (run: () => void) => {
  // A reader such as `head` closes the pipe before the last line.
  process.stdout.on('error', error => {
    if (error.code !== 'EPIPE') {
      throw error;
    }
  });
  try {
    run();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
};
