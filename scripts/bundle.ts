import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {findBundleProblems} from './findBundleProblems';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const resolvePackageFile = (packageName: string, filePath: string) =>
  path.join(require.resolve(`${packageName}/package.json`), '..', filePath);

const findHermesCompiler = (): string => {
  const compilerPath = HERMESC_PATHS[process.platform];
  if (!compilerPath) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  return resolvePackageFile('hermes-compiler', `hermesc/${compilerPath}`);
};

const runExecutable = (executable: string, args: string[]) =>
  execFileSync(executable, args, {cwd: PROJECT_DIRECTORY, stdio: 'inherit'});

/** Returns the paths of the bundled modules, relative to the project. */
const bundleJavaScript = (platform: string, bundlePath: string): string[] => {
  const sourceMapPath = `${bundlePath}.map`;
  runExecutable(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // The Xcode and Gradle builds also leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
    ...process.argv.slice(2),
  ]);
  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sourceMap.sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source),
  );
};

/** Returns the size of the bytecode in bytes. */
const compileBytecode = (bundlePath: string, bytecodePath: string): number => {
  const flags = ['-O', '-output-source-map', '-w', '-emit-binary'];
  runExecutable(findHermesCompiler(), [
    ...flags,
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
};

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  const modulePaths = bundleJavaScript(platform, bundlePath);
  const sizeBytes = compileBytecode(bundlePath, bytecodePath);

  console.log(
    `build/${platform}.hbc: ${sizeBytes} bytes, ${modulePaths.length} modules`,
  );
  for (const problem of findBundleProblems(modulePaths, sizeBytes)) {
    console.error(`build/${platform}.hbc ${problem}`);
    process.exitCode = 1;
  }
}
