import {spawn, type ChildProcessWithoutNullStreams} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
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
    if (signal) {
      return `osmium was killed by ${signal}; it may have run out of memory`;
    }
    return exitCode === 0
      ? null
      : `osmium cannot read it as an .osm.pbf file: ${errorText.trim()}`;
  } catch (error) {
    return `osmium-tool must be installed: ${getErrorMessage(error)}`;
  }
};

/**
 * Runs osmium on PBF input once for each argument list, each piped into the next,
 * and yields the lines that the last prints. Throws for the first run that fails.
 */
export async function* runOsmium(
  ...argumentLists: string[][]
): AsyncGenerator<string> {
  const children = argumentLists.map(args =>
    spawn('osmium', [...args, '--input-format=pbf']),
  );
  const failures = Promise.all(children.map(waitForFailure));
  children.slice(1).forEach(({stdin}, index) => {
    const {stdout} = children[index];
    // When the reader fails, the writer is drained, so that it does not fail too and hide the cause.
    stdout
      .pipe(stdin)
      .on('error', () => {})
      .on('close', () => stdout.resume());
  });
  try {
    yield* createInterface({input: children[children.length - 1].stdout});
    const failure = (await failures).find(Boolean);
    if (failure) {
      throw new Error(failure);
    }
  } finally {
    children.forEach(child => child.kill());
  }
}
