import {join} from 'node:path';
import ts from 'typescript';

const ROOT_DIRECTORY = join(__dirname, '../..');

export const createAppProgram = (): ts.Program => {
  const configPath = join(ROOT_DIRECTORY, 'tsconfig.json');
  const {fileNames, options} = ts.parseJsonConfigFileContent(
    ts.readConfigFile(configPath, ts.sys.readFile).config,
    ts.sys,
    ROOT_DIRECTORY,
  );
  return ts.createProgram(fileNames, options);
};

/** Each string literal, and each value that the type of a template allows. */
export const collectSourceStrings = (program: ts.Program): Set<string> => {
  const checker = program.getTypeChecker();
  const strings = new Set<string>();

  const addLiteralTypes = (type: ts.Type) => {
    if (type.isUnion()) {
      type.types.forEach(addLiteralTypes);
    } else if (type.isStringLiteral()) {
      strings.add(type.value);
    }
  };

  const visitNode = (node: ts.Node) => {
    if (ts.isStringLiteralLike(node)) {
      strings.add(node.text);
    } else if (ts.isTemplateExpression(node)) {
      addLiteralTypes(checker.getTypeAtLocation(node));
    }
    ts.forEachChild(node, visitNode);
  };

  program
    .getRootFileNames()
    .flatMap(fileName => program.getSourceFile(fileName) ?? [])
    .forEach(visitNode);
  return strings;
};
