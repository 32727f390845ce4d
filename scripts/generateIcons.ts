// Renders the app icons and launch images from src/assets/images/logo-mark.svg.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import type { Sharp } from 'sharp';

const PROJECT_ROOT = path.join(__dirname, '..');
const IOS_ASSETS = path.join(PROJECT_ROOT, 'ios/Selvary/Images.xcassets');
const ANDROID_RESOURCES = path.join(PROJECT_ROOT, 'android/app/src/main/res');

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** In density-independent pixels. 288 is the size of Android's splash screen icon. */
const SIZES = {
  legacyIcon: 48,
  adaptiveIcon: 108,
  launchImage: 288,
  notificationIcon: 24,
};
const IOS_ICON_PIXELS = 1024;

const logoSvg = readFileSync(
  path.join(PROJECT_ROOT, 'src/assets/images/logo-mark.svg'),
  'utf8',
);

function addAttribute(elementId: string, attribute: string): string {
  const idAttribute = `id="${elementId}"`;
  if (!logoSvg.includes(idAttribute)) {
    throw new Error(`logo-mark.svg has no element with ${idAttribute}`);
  }
  return logoSvg.replace(idAttribute, `${idAttribute} ${attribute}`);
}

const roundedSvg = addAttribute('ground', 'rx="22%"');
const backgroundSvg = addAttribute('mark', 'display="none"');

const cropMark = (viewBox: string): string =>
  addAttribute('ground', 'display="none"').replace(
    'viewBox="0 0 96 96"',
    `viewBox="${viewBox}"`,
  );

// Android masks an adaptive icon to its central two thirds, hence the padding.
const foregroundSvg = cropMark('-24 -24 144 144');
const notificationSvg = cropMark('16 16 64 64');

const renderSvg = (svg: string, pixels: number): Sharp =>
  sharp(Buffer.from(svg)).resize(pixels, pixels);

async function writePng(filePath: string, image: Sharp): Promise<void> {
  mkdirSync(path.dirname(filePath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(filePath);
}

function writeAssetContents(directory: string, images: object[]): void {
  const contents = { images, info: { author: 'xcode', version: 1 } };
  writeFileSync(
    path.join(directory, 'Contents.json'),
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

/** Xcode derives every smaller size. The App Store rejects an alpha channel. */
async function generateIosIcon(): Promise<void> {
  const directory = path.join(IOS_ASSETS, 'AppIcon.appiconset');
  const filename = 'icon.png';
  await writePng(
    path.join(directory, filename),
    renderSvg(logoSvg, IOS_ICON_PIXELS).removeAlpha(),
  );
  const size = `${IOS_ICON_PIXELS}x${IOS_ICON_PIXELS}`;
  writeAssetContents(directory, [
    { filename, idiom: 'universal', platform: 'ios', size },
  ]);
}

async function generateIosLaunchImages(): Promise<void> {
  const directory = path.join(IOS_ASSETS, 'LaunchMark.imageset');
  const images = [];
  for (const scale of [1, 2, 3]) {
    const filename = `mark@${scale}x.png`;
    await writePng(
      path.join(directory, filename),
      renderSvg(foregroundSvg, SIZES.launchImage * scale),
    );
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  writeAssetContents(directory, images);
}

async function generateAndroidImage(
  resourceType: 'drawable' | 'mipmap',
  name: string,
  svg: string,
  size: number,
): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writePng(
      path.join(ANDROID_RESOURCES, `${resourceType}-${density}`, `${name}.png`),
      renderSvg(svg, size * scale),
    );
  }
}

void Promise.all([
  generateIosIcon(),
  generateIosLaunchImages(),
  generateAndroidImage('mipmap', 'ic_launcher', roundedSvg, SIZES.legacyIcon),
  generateAndroidImage(
    'mipmap',
    'ic_launcher_background',
    backgroundSvg,
    SIZES.adaptiveIcon,
  ),
  generateAndroidImage(
    'mipmap',
    'ic_launcher_foreground',
    foregroundSvg,
    SIZES.adaptiveIcon,
  ),
  generateAndroidImage(
    'drawable',
    'launch_mark',
    foregroundSvg,
    SIZES.launchImage,
  ),
  generateAndroidImage(
    'drawable',
    'ic_notification',
    notificationSvg,
    SIZES.notificationIcon,
  ),
]);
