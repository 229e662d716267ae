import {crc32} from 'node:zlib';
import {openPromise as openZip, type Entry, type ZipFile} from 'yauzl';
import {getErrorMessage} from '../errors';

/** Excludes the `._NAME` metadata entry that macOS adds for each file. */
const CSV_ENTRY_PATTERN = /(^|\/)[^./][^/]*\.csv$/i;

const findCsvEntry = async (archive: ZipFile): Promise<Entry> => {
  const entries = [];
  for await (const entry of archive.eachEntry()) {
    if (CSV_ENTRY_PATTERN.test(entry.fileName)) {
      entries.push(entry);
    }
  }
  if (entries.length !== 1) {
    throw new Error(`expected one .csv entry, found ${entries.length}`);
  }
  return entries[0];
};

/** A pass of its own, so that corruption is not reported as a malformed row. */
const verifyChecksum = async (archive: ZipFile, entry: Entry) => {
  let checksum = 0;
  for await (const chunk of await archive.openReadStreamPromise(entry)) {
    checksum = crc32(chunk, checksum);
  }
  if (checksum !== entry.crc32) {
    throw new Error(`${entry.fileName} fails its CRC-32 check`);
  }
};

/** Streams the bytes of the archive's one CSV file. */
export async function* readZippedCsv(path: string): AsyncGenerator<Buffer> {
  let archive: ZipFile | undefined;
  try {
    archive = await openZip(path, {autoClose: false});
    const entry = await findCsvEntry(archive);
    await verifyChecksum(archive, entry);
    yield* await archive.openReadStreamPromise(entry);
  } catch (error) {
    throw new Error(`cannot read the archive: ${getErrorMessage(error)}`);
  } finally {
    archive?.close();
  }
}
