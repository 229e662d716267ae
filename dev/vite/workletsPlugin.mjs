import {hash} from 'node:crypto';
import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {transformSync} from '@babel/core';

const OTHER_PACKAGES =
  /node_modules\/(?!react-native-(reanimated|worklets|gesture-handler)\/)/;

const compileWorklets = (source, filename) =>
  transformSync(source, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: {
      plugins: filename.endsWith('.ts')
        ? ['typescript']
        : ['jsx', 'typescript'],
    },
    plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
  }).code;

/**
 * Runs the Babel plugin whose output Reanimated's hooks need. Babel takes most
 * of a build's time, so its results are cached per lock file.
 */
export const createWorkletsPlugin = () => {
  const lockFile = readFileSync(
    join(import.meta.dirname, '../../package-lock.json'),
  );
  const cacheDirectory = join(
    import.meta.dirname,
    '../../build/worklets',
    hash('sha1', lockFile),
  );
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: {include: /\.[jt]sx?$/, exclude: OTHER_PACKAGES},
        code: /worklet|reanimated|gesture-handler/i,
      },
      handler(source, filename) {
        const cachePath = join(cacheDirectory, hash('sha1', filename + source));
        if (!existsSync(cachePath)) {
          mkdirSync(cacheDirectory, {recursive: true});
          writeFileSync(cachePath, compileWorklets(source, filename));
        }
        return {code: readFileSync(cachePath, 'utf8'), map: null};
      },
    },
  };
};
