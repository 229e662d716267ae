import {readAreaFile} from './readAreaFile';

const USAGE = `Usage: npm run -s list-addresses -- AREA.json

Prints the AddressPoints of a saved Overpass reply to stdout, and each merged
or rejected element to stderr, one JSON object a line.`;

const listAddresses = (path: string) => {
  const {points, skipped} = readAreaFile(path);
  points.forEach(point => console.log(JSON.stringify(point)));
  skipped.forEach(element => console.error(JSON.stringify(element)));
};

// A reader such as `head` closes the pipe before the last line.
process.stdout.on('error', error => {
  if (error.code !== 'EPIPE') {
    throw error;
  }
});

const paths = process.argv.slice(2);
if (paths.length !== 1 || paths[0].startsWith('-')) {
  console.error(USAGE);
  process.exit(2);
}
try {
  listAddresses(paths[0]);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
