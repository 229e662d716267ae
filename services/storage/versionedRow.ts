import * as v from 'valibot';

/** One kind of stored row. `schema` describes the `data` of a row at `version`. */
export type RowFormat<Value> = {
  version: number;
  schema: v.GenericSchema<unknown, Value>;
};

export type DecodedRow<Value> =
  | {status: 'ok'; value: Value}
  | {status: 'corrupt'}
  /** Written by a release with another version of the format. */
  | {status: 'unknownVersion'};

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({version: v.number(), data: v.unknown()}),
);

export const encodeRow = <Value>(
  format: RowFormat<Value>,
  value: Value,
): string => JSON.stringify({version: format.version, data: value});

/** Never throws. A row of user data that is not `ok` must stay in storage unchanged. */
export const decodeRow = <Value>(
  format: RowFormat<Value>,
  row: string,
): DecodedRow<Value> => {
  const envelope = v.safeParse(envelopeSchema, row);
  if (!envelope.success) {
    return {status: 'corrupt'};
  }
  if (envelope.output.version !== format.version) {
    return {status: 'unknownVersion'};
  }
  const data = v.safeParse(format.schema, envelope.output.data);
  return data.success
    ? {status: 'ok', value: data.output}
    : {status: 'corrupt'};
};
