import {readdirSync, readFileSync} from 'node:fs';
import {version} from '../package.json';

const LANGUAGES = readdirSync('assets/locales', {withFileTypes: true})
  .filter(entry => entry.isDirectory())
  .map(entry => entry.name);

const FONT_FILES = readdirSync('assets/fonts').filter(fileName =>
  fileName.endsWith('.ttf'),
);

const INFO_PLIST = 'ios/Doorplate/Info.plist';
const ANDROID_RESOURCES = 'android/app/src/main/res';

/** The sorted first capture group of each match. */
const findAll = (path: string, pattern: RegExp) =>
  [...readFileSync(path, 'utf8').matchAll(pattern)]
    .map(match => match[1])
    .sort();

test('both Xcode configurations have the version of package.json', () => {
  expect(
    findAll(
      'ios/Doorplate.xcodeproj/project.pbxproj',
      /MARKETING_VERSION = (.+);/g,
    ),
  ).toEqual([version, version]);
});

test.each(LANGUAGES)(
  'each iOS usage description is translated into %s',
  language => {
    expect(
      findAll(
        `ios/Doorplate/${language}.lproj/InfoPlist.strings`,
        /^"(\w+)" = "[^"]+";$/gm,
      ),
    ).toEqual(
      findAll(INFO_PLIST, /<key>(\w+UsageDescription|PlaceHouseNumbers)</g),
    );
  },
);

test("Android offers each of the app's languages", () => {
  expect(
    findAll(
      `${ANDROID_RESOURCES}/xml/locale_config.xml`,
      /android:name="(\w+)"/g,
    ),
  ).toEqual(LANGUAGES);
});

test('iOS registers each font file', () => {
  expect(findAll(INFO_PLIST, /<string>(.+\.ttf)</g)).toEqual(FONT_FILES);
});

test.each(FONT_FILES)("Android's copy of %s is current", fileName => {
  const resourceName = fileName.toLowerCase().replace('-', '_');
  const copy = readFileSync(`${ANDROID_RESOURCES}/font/${resourceName}`);

  expect(copy.equals(readFileSync(`assets/fonts/${fileName}`))).toBe(true);
});
