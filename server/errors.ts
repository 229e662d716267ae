import {types} from 'node:util';

export const getErrorMessage = (error: unknown): string => {
  // A refused connection to a host with several addresses has an empty message.
  if (error instanceof AggregateError) {
    return error.errors.map(getErrorMessage).join('; ');
  }
  return types.isNativeError(error) ? error.message : String(error);
};

export const createFileError = (path: string, cause: unknown): Error =>
  new Error(`${path}: ${getErrorMessage(cause)}`, {cause});

export const exitWithError = (error: unknown): never => {
  console.error(getErrorMessage(error));
  process.exit(1);
};
