import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {text as readText} from 'node:stream/consumers';
import {getTileKey} from '../domain/geo/tiles';
import {
  buildSurveyFiles,
  writeDirectory,
  YAESU,
} from '../test/server/inputFiles';
import {describeWithDatabase} from '../test/server/testDatabase';

const SURVEY_FILES = buildSurveyFiles([{number: 3}]);

describeWithDatabase('the commands', database => {
  const startCommand = (args, environment) =>
    spawn(process.execPath, ['--import=tsx', ...args], {
      env: {
        ...process.env,
        DATABASE_URL: database.url,
        HOST: '127.0.0.1',
        PORT: '0',
        ...environment,
      },
    });

  const runImportCommand = async (args, environment) => {
    const child = startCommand(['server/import.ts', ...args], environment);
    const [[exitCode], stdout, stderr] = await Promise.all([
      once(child, 'close'),
      readText(child.stdout),
      readText(child.stderr),
    ]);
    return {exitCode, stdout, stderr};
  };

  test('an import applies the pending migrations first', async () => {
    await database.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');

    const {stdout} = await runImportCommand([
      'survey',
      writeDirectory(SURVEY_FILES),
    ]);

    expect(stdout).toContain('Served: 1');
    expect((await database.requestTile(getTileKey(YAESU))).points).toHaveLength(
      1,
    );
  });

  test('a path is relative to the directory in which npm was called', async () => {
    const {stdout} = await runImportCommand(['survey', '.'], {
      INIT_CWD: writeDirectory(SURVEY_FILES),
    });

    expect(stdout).toContain('Served: 1');
  });

  test('an import of a missing file fails with its name and the cause', async () => {
    expect(await runImportCommand(['osm', 'missing.osm.pbf'])).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/missing\.osm\.pbf: .*No such file/),
    });
  });

  test('the server exits cleanly on SIGTERM', async () => {
    const child = startCommand(['server/main.ts']);
    await once(child.stdout, 'data');

    child.kill('SIGTERM');

    expect(await once(child, 'exit')).toEqual([0, null]);
  });
});
