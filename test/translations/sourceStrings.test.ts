import ts from 'typescript';
import {collectSourceStrings} from './sourceStrings';

const DECLARATIONS = `
  declare const t: <Key extends string>(key: Key) => string;
  declare const tabName: 'Map' | 'Saved';
  declare const anyName: string;
`;

const listKeys = source => {
  const options = {noLib: true, types: []};
  const program = ts.createProgram(['source.ts'], options, {
    ...ts.createCompilerHost(options),
    getSourceFile: (fileName, target) =>
      ts.createSourceFile(fileName, DECLARATIONS + source, target),
  });
  return [...collectSourceStrings(program)].filter(text => text.includes('.'));
};

test.each([
  ["t('tabs.Map')", ['tabs.Map']],
  ['t(`tabs.${tabName}`)', ['tabs.Map', 'tabs.Saved']],
  ['t(`tabs.${anyName}`)', []],
  ["// t('tabs.Map')", []],
])('the source %s uses the keys %j', (source, expected) => {
  expect(listKeys(source)).toEqual(expected);
});
