import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {TextReader, Uint8ArrayWriter, ZipWriter} from '@zip.js/zip.js';

const directories = [];

afterEach(() =>
  directories
    .splice(0)
    .forEach(directory => rmSync(directory, {recursive: true})),
);

/** Writes the files to a directory that is removed after the test. */
export const writeDirectory = (contentsByFileName = {}) => {
  const directory = mkdtempSync(join(tmpdir(), 'doorplate-test-'));
  directories.push(directory);
  for (const [fileName, content] of Object.entries(contentsByFileName)) {
    writeFileSync(join(directory, fileName), content);
  }
  return directory;
};

/** `oplLines` are elements in osmium's text format, nodes first. `headerBox` is `WEST,SOUTH,EAST,NORTH`. */
export const writePbf = (oplLines, headerBox) => {
  const path = join(writeDirectory(), 'extract.osm.pbf');
  const command = headerBox
    ? ['extract', `--bbox=${headerBox}`, '--set-bounds', '--strategy=simple']
    : ['cat'];
  execFileSync(
    'osmium',
    [...command, '-', '--input-format=opl', `--output=${path}`],
    {
      input: `${oplLines.join('\n')}\n`,
    },
  );
  return path;
};

/** Compression `level` 0 stores the text as it is. */
export const buildZip = async (textsByFileName, level = 6) => {
  const writer = new ZipWriter(new Uint8ArrayWriter(), {level});
  for (const [fileName, text] of Object.entries(textsByFileName)) {
    await writer.add(fileName, new TextReader(text));
  }
  return Buffer.from(await writer.close());
};

export const YAESU = {lat: 35.6818, lng: 139.7708};

const TOWNS_CSV = [
  'lg_code,machiaza_id,pref,pref_roma,county,county_roma,city,city_roma,ward,ward_roma,oaza_cho,oaza_cho_kana,oaza_cho_roma,chome_number,koaza,koaza_kana,koaza_roma,rsdt_addr_flg,ablt_date,post_code',
  '131024,0001001,東京都,Tokyo,,,中央区,Chuo-ku,,,八重洲,ヤエス,Yaesu,1,,,,1,,',
  '131024,0001002,東京都,Tokyo,,,中央区,Chuo-ku,,,八重洲,ヤエス,Yaesu,2,,,,1,,',
].join('\n');

const KEY_HEADER = 'lg_code,machiaza_id,blk_id,rsdt_id,rsdt2_id';

/** The three tables for addresses in block 5 of Yaesu. */
export const buildSurveyFiles = addresses => {
  const addressLines = [`${KEY_HEADER},blk_num,rsdt_num,rsdt_num2,ablt_date`];
  const positionLines = [`${KEY_HEADER},rep_lon,rep_lat,rep_srid`];
  for (const {
    number,
    chome = 1,
    position = YAESU,
    abolishedOn = '',
  } of addresses) {
    const key = `131024,000100${chome},005,${String(number).padStart(3, '0')},`;
    addressLines.push(`${key},5,${number},,${abolishedOn}`);
    if (position) {
      positionLines.push(`${key},${position.lng},${position.lat},EPSG:6668`);
    }
  }
  return {
    'mt_town.csv': TOWNS_CSV,
    'mt_rsdtdsp_rsdt.csv': addressLines.join('\n'),
    'mt_rsdtdsp_rsdt_pos.csv': positionLines.join('\n'),
  };
};
