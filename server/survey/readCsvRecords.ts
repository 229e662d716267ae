import {createReadStream} from 'node:fs';
import {Readable} from 'node:stream';
import Papa from 'papaparse';
import {createFileError} from '../errors';
import {readZippedCsv} from './readZippedCsv';

/** Registry rows have under 1,000 characters. An unclosed quote would buffer the rest of the file. */
const MAX_RECORD_LENGTH = 100_000;

async function* decodeUtf8(chunks: AsyncIterable<Buffer>) {
  const decoder = new TextDecoder('utf-8', {fatal: true});
  for await (const chunk of chunks) {
    yield decoder.decode(chunk, {stream: true});
  }
  yield decoder.decode();
}

/** Papa Parse accepts one kind of line break in a file. */
async function* normalizeLineBreaks(chunks: AsyncIterable<string>) {
  let previousChunk = '';
  for await (const chunk of chunks) {
    const isCrLfSplit = previousChunk.endsWith('\r') && chunk.startsWith('\n');
    yield chunk.slice(isCrLfSplit ? 1 : 0).replace(/\r\n?/g, '\n');
    previousChunk = chunk;
  }
}

/** Streams the records of a UTF-8 CSV file, plain or zipped, in batches. */
export const readCsvRecords = (path: string): AsyncIterable<string[][]> => {
  const bytes = /\.zip$/i.test(path)
    ? readZippedCsv(path)
    : createReadStream(path);
  const text = Readable.from(normalizeLineBreaks(decodeUtf8(bytes)));
  const batches = new Readable({
    objectMode: true,
    highWaterMark: 1,
    read: () => text.resume(),
  });
  batches.on('close', () => text.destroy());

  let readLength = 0;
  let rowNumber = 1;
  text.on('data', (chunk: string) => (readLength += chunk.length));
  // Papa Parse's own Node stream emits record by record, at a tenth of this speed.
  Papa.parse<string[]>(text, {
    chunk: ({data, errors, meta}) => {
      for (const {type, row = 0, message} of errors) {
        // A later row is incomplete, and is parsed again with the next chunk.
        if (type === 'Quotes' && row < data.length) {
          throw new Error(`row ${rowNumber + row}: ${message}`);
        }
      }
      rowNumber += data.length;
      if (readLength - meta.cursor > MAX_RECORD_LENGTH) {
        throw new Error(
          `row ${rowNumber}: over ${MAX_RECORD_LENGTH} characters; a quote is unclosed, or the file is not CSV`,
        );
      }
      if (!batches.push(data)) {
        text.pause();
      }
    },
    complete: () => batches.push(null),
    error: error => batches.destroy(createFileError(path, error)),
  });
  return batches;
};
