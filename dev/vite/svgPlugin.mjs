import {readFile} from 'node:fs/promises';
import {transform} from '@svgr/core';
import {transformWithOxc} from 'vite';

/** Compiles .svg imports to react-native-svg components, as react-native-svg-transformer does under Metro. */
export const createSvgPlugin = () => ({
  name: 'svg-component',
  enforce: 'pre',
  load: {
    filter: {id: /\.svg$/},
    async handler(path) {
      const jsx = await transform(await readFile(path, 'utf8'), {
        native: true,
        plugins: ['@svgr/plugin-jsx'],
      });
      const {code} = await transformWithOxc(jsx, `${path}.jsx`);
      return {code, map: null, moduleType: 'js'};
    },
  },
});
