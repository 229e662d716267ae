import * as v from 'valibot';

/** One kind of stored row. `schema` describes the `data` of a row at `version`. */
export type RowFormat<Value> = {
  version: number;
  schema: v.GenericSchema<unknown, Value>;
};

type DecodedRow<Value> =
  | {status: 'ok'; value: Value}
  | {status: 'corrupt'}
  /** Written by a release with another version of the format. */
  | {status: 'unknownVersion'};

const parseEnvelope = (row: string): {version?: unknown; data?: unknown} => {
  try {
    return JSON.parse(row) ?? {};
  } catch {
    return {};
  }
};

export const encodeRow = <Value>(
  format: RowFormat<Value>,
  value: Value,
): string => JSON.stringify({version: format.version, data: value});

/** Never throws. A row of user data that is not `ok` must stay in storage unchanged. */
export const decodeRow = <Value>(
  format: RowFormat<Value>,
  row: string,
): DecodedRow<Value> => {
  const {version, data} = parseEnvelope(row);
  if (typeof version !== 'number') {
    return {status: 'corrupt'};
  }
  if (version !== format.version) {
    return {status: 'unknownVersion'};
  }
  const result = v.safeParse(format.schema, data);
  return result.success
    ? {status: 'ok', value: result.output}
    : {status: 'corrupt'};
};
