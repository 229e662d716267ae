import {spawn, type ChildProcessWithoutNullStreams} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {pipeline} from 'node:stream';
import {text as readText} from 'node:stream/consumers';
import {getErrorMessage} from '../errors';

/** Resolves when `child` has ended: with null on success, and otherwise with the cause. */
const waitForFailure = async (
  child: ChildProcessWithoutNullStreams,
): Promise<string | null> => {
  try {
    const [[exitCode, signal], errorText] = await Promise.all([
      once(child, 'close'),
      readText(child.stderr),
    ]);
    return exitCode === 0
      ? null
      : errorText.trim() || `osmium ended with ${signal ?? exitCode}`;
  } catch (error) {
    return `osmium-tool must be installed: ${getErrorMessage(error)}`;
  }
};

/**
 * Runs osmium once for each argument list, each piped into the next, and yields
 * the lines that the last prints. Throws the message of each run that fails.
 */
export async function* runOsmium(
  ...argumentLists: string[][]
): AsyncGenerator<string> {
  const children = argumentLists.map(args => spawn('osmium', args));
  const failures = Promise.all(children.map(waitForFailure));
  let output = children[0].stdout;
  for (const child of children.slice(1)) {
    // A broken pipe means that a process has failed, which `failures` reports.
    pipeline(output, child.stdin, () => {});
    output = child.stdout;
  }
  try {
    yield* createInterface({input: output});
    const messages = new Set((await failures).filter(Boolean));
    if (messages.size > 0) {
      throw new Error([...messages].join('; '));
    }
  } finally {
    children.forEach(child => child.kill());
  }
}
