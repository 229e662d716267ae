import {chromium} from '@playwright/test';
import {readFileSync, writeFileSync} from 'node:fs';
import {brandColors} from '../assets/colors/colors';
import {findChromium} from '../test/e2e/support/findChromium';

const SOURCE_PATH = 'assets/icon/plate.svg';
const IOS_ASSETS = 'ios/Doorplate/Images.xcassets';
const ANDROID_MAIN = 'android/app/src/main';

/** The viewBox of SOURCE_PATH. */
const PLATE_WIDTH = 139;
const PLATE_HEIGHT = 112;

/** A square of `size` units with the plate, multiplied by `scale`, at its centre. */
type Icon = {path: string; size: number; scale: number; isOpaque?: boolean};

const PNG_ICONS: Icon[] = [
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    size: 1024,
    scale: 6.2,
    isOpaque: true,
  },
  {
    path: `${IOS_ASSETS}/LaunchPlate.imageset/LaunchPlate@2x.png`,
    size: 280,
    scale: 2,
  },
  {
    path: `${IOS_ASSETS}/LaunchPlate.imageset/LaunchPlate@3x.png`,
    size: 420,
    scale: 3,
  },
  {
    path: `${ANDROID_MAIN}/ic_launcher-playstore.png`,
    size: 512,
    scale: 3.1,
    isOpaque: true,
  },
  // Only Android 7, which has no adaptive icons, scales this one down.
  {
    path: `${ANDROID_MAIN}/res/mipmap-xxxhdpi/ic_launcher.png`,
    size: 192,
    scale: 1.16,
    isOpaque: true,
  },
];

const VECTOR_ICONS: Icon[] = [
  // Inside the 66 dp circle that no launcher mask clips.
  {
    path: `${ANDROID_MAIN}/res/drawable/ic_launcher_foreground.xml`,
    size: 108,
    scale: 0.4,
  },
  // The canvas of the Android 12 splash screen icon.
  {path: `${ANDROID_MAIN}/res/drawable/launch_plate.xml`, size: 288, scale: 1},
];

const getPlateOffset = ({size, scale}: Icon) => ({
  x: ((size - PLATE_WIDTH * scale) / 2).toFixed(1),
  y: ((size - PLATE_HEIGHT * scale) / 2).toFixed(1),
});

const createSvg = (icon: Icon, pathData: string): string => {
  const {x, y} = getPlateOffset(icon);
  const background = icon.isOpaque ? brandColors.plate : 'none';
  return `<svg width="${icon.size}" height="${icon.size}" style="background: ${background}">
    <path d="${pathData}" fill="${brandColors.onPlate}" fill-rule="evenodd"
      transform="translate(${x} ${y}) scale(${icon.scale})"/>
  </svg>`;
};

const createVectorDrawable = (icon: Icon, pathData: string): string => {
  const {x, y} = getPlateOffset(icon);
  return `<!-- Generated from ${SOURCE_PATH} by scripts/exportIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${icon.size}dp"
    android:height="${icon.size}dp"
    android:viewportWidth="${icon.size}"
    android:viewportHeight="${icon.size}">
    <group
        android:scaleX="${icon.scale}"
        android:scaleY="${icon.scale}"
        android:translateX="${x}"
        android:translateY="${y}">
        <path
            android:fillColor="${brandColors.onPlate}"
            android:fillType="evenOdd"
            android:pathData="${pathData}" />
    </group>
</vector>
`;
};

const exportIcons = async () => {
  const pathData = / d="([^"]+)"/.exec(readFileSync(SOURCE_PATH, 'utf8'))?.[1];
  if (!pathData) {
    throw new Error(`${SOURCE_PATH} has no path with a d attribute`);
  }
  for (const icon of VECTOR_ICONS) {
    writeFileSync(icon.path, createVectorDrawable(icon, pathData));
  }
  const browser = await chromium.launch({executablePath: findChromium()});
  try {
    const page = await browser.newPage();
    for (const icon of PNG_ICONS) {
      await page.setContent(createSvg(icon, pathData));
      // The App Store rejects an icon with an alpha channel.
      await page
        .locator('svg')
        .screenshot({path: icon.path, omitBackground: !icon.isOpaque});
    }
  } finally {
    await browser.close();
  }
};

exportIcons();
