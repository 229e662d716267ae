import {createReadStream, openAsBlob} from 'node:fs';
import {pipeline, Readable} from 'node:stream';
import type {ReadableStream as NodeReadableStream} from 'node:stream/web';
import {BlobReader, ZipReader} from '@zip.js/zip.js';
import {parse} from 'csv-parse';

/** Registry rows have under 1,000 bytes; a larger record means that the file is not such a table. */
const MAX_RECORD_BYTES = 100_000;

async function* readZippedCsv(path: string): AsyncGenerator<Uint8Array> {
  const entries = await new ZipReader(
    new BlobReader(await openAsBlob(path)),
  ).getEntries();
  // macOS adds a `._NAME` metadata entry for each file.
  const [entry, ...others] = entries.filter(({filename}) =>
    /(^|\/)[^./][^/]*\.csv$/i.test(filename),
  );
  if (!entry || entry.directory || others.length > 0) {
    throw new Error('expected exactly one .csv file in the archive');
  }
  const {readable, writable} = new TransformStream<Uint8Array, Uint8Array>();
  const output = Readable.fromWeb(readable as NodeReadableStream);
  entry
    .getData(writable, {checkSignature: true})
    .catch(error => output.destroy(error));
  yield* output;
}

async function* decodeUtf8(chunks: AsyncIterable<Uint8Array>) {
  const decoder = new TextDecoder('utf-8', {fatal: true});
  for await (const chunk of chunks) {
    yield decoder.decode(chunk, {stream: true});
  }
  yield decoder.decode();
}

/** Streams the records of a UTF-8 CSV file, plain or zipped. */
export const readCsvRecords = (path: string): AsyncIterable<string[]> =>
  pipeline(
    /\.zip$/i.test(path) ? readZippedCsv(path) : createReadStream(path),
    decodeUtf8,
    parse({
      // The registry writes punctuation in full width, so none of these occurs in a value.
      delimiter: [',', ';', '\t'],
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      max_record_size: MAX_RECORD_BYTES,
    }),
    // An error also destroys the parser, so the iteration reports it.
    () => {},
  );
