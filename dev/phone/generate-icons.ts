// Writes the icons and launch images of both native projects from logo.svg.
import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { projectDirectory } from '../stack/paths';

const LOGO_PATH = join(__dirname, 'logo.svg');
const LOGO_BACKGROUND = '#0B6FA1';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Daylift/Images.xcassets';

const androidScales = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

function renderLogo(size: number): Sharp {
  return sharp(LOGO_PATH, { density: 800 }).resize(size);
}

/** The logo without its rounded corners, for a system that applies its own mask. */
function renderSquare(size: number): Sharp {
  return renderLogo(size).flatten({ background: LOGO_BACKGROUND });
}

/** An adaptive layer is 108 dp wide, of which a launcher shows at most the central 72. */
async function renderAdaptiveLayer(scale: number): Promise<Sharp> {
  const square = await renderSquare(72 * scale)
    .png()
    .toBuffer();
  return sharp(square).extend({
    top: 18 * scale,
    right: 18 * scale,
    bottom: 18 * scale,
    left: 18 * scale,
    background: LOGO_BACKGROUND,
  });
}

/** White, and transparent where `image` is blue: the red channel separates the drawing from its background. */
async function toSilhouette(image: Sharp): Promise<Sharp> {
  const { data, info } = await image
    .png()
    .toBuffer({ resolveWithObject: true });
  const alpha = await sharp(data)
    .linear(1.2, -20)
    .extractChannel('red')
    .toBuffer();
  const { width, height } = info;
  return sharp({
    create: { width, height, channels: 3, background: 'white' },
  }).joinChannel(alpha);
}

/** A notification icon is 24 dp wide and has no margin of its own. */
async function renderNotificationIcon(scale: number): Promise<Sharp> {
  const drawing = await renderSquare(960)
    .extract({ left: 130, top: 140, width: 700, height: 700 })
    .png()
    .toBuffer();
  return toSilhouette(sharp(drawing).resize(24 * scale));
}

async function writePng(relativePath: string, image: Sharp): Promise<void> {
  const path = join(projectDirectory, relativePath);
  await mkdir(dirname(path), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(path);
}

async function writeAndroidIcons(
  density: string,
  scale: number,
): Promise<void> {
  const images = {
    [`mipmap-${density}/ic_launcher_foreground`]:
      await renderAdaptiveLayer(scale),
    [`mipmap-${density}/ic_launcher_monochrome`]: await toSilhouette(
      await renderAdaptiveLayer(scale),
    ),
    [`drawable-${density}/ic_notification`]:
      await renderNotificationIcon(scale),
    [`drawable-${density}/launch_logo`]: renderLogo(96 * scale),
  };
  for (const [name, image] of Object.entries(images)) {
    await writePng(`${ANDROID_RESOURCES}/${name}.png`, image);
  }
}

void Promise.all([
  ...Object.entries(androidScales).map(([density, scale]) =>
    writeAndroidIcons(density, scale),
  ),
  writePng(`${IOS_ASSETS}/AppIcon.appiconset/icon.png`, renderSquare(1024)),
  ...[2, 3].map(scale =>
    writePng(
      `${IOS_ASSETS}/LaunchLogo.imageset/logo@${scale}x.png`,
      renderLogo(96 * scale),
    ),
  ),
]);
