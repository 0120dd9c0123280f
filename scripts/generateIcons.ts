// Renders the PNG icons that app.json names. Run with `npx tsx scripts/generateIcons.ts`.
import { join } from 'node:path';

import sharp from 'sharp';

import appConfig from '../app.json';

const ICON_DIRECTORY = 'assets/icons';

interface IconDefinition {
  outputName: string;
  sourceName: string;
  /** The width and height of the PNG in pixels. */
  size: number;
  /** The margin on each side of the source image in pixels. */
  padding: number;
  /** If set, fills the canvas and removes the alpha channel, which the App Store rejects. */
  backgroundColor?: string;
}

const ICONS: IconDefinition[] = [
  {
    outputName: 'icon.png',
    sourceName: 'logo.svg',
    size: 1024,
    padding: 92,
    backgroundColor: appConfig.expo.primaryColor,
  },
  // Android launchers may mask everything outside a centred circle of 66/108 of the size.
  { outputName: 'adaptive-icon.png', sourceName: 'logo.svg', size: 1024, padding: 270 },
  { outputName: 'monochrome-icon.png', sourceName: 'silhouette.svg', size: 1024, padding: 240 },
  // The Android splash screen masks its icon to a circle.
  { outputName: 'splash-icon.png', sourceName: 'logo.svg', size: 1024, padding: 48 },
  { outputName: 'notification-icon.png', sourceName: 'silhouette.svg', size: 96, padding: 0 },
];

async function generateIcon(icon: IconDefinition): Promise<void> {
  const { outputName, sourceName, size, padding, backgroundColor } = icon;
  const background = backgroundColor ?? 'transparent';
  await sharp(join(ICON_DIRECTORY, sourceName))
    .resize(size - 2 * padding)
    .flatten(backgroundColor ? { background } : false)
    .extend({ top: padding, right: padding, bottom: padding, left: padding, background })
    .png({ compressionLevel: 9 })
    .toFile(join(ICON_DIRECTORY, outputName));
  console.log(`Generated ${outputName}`);
}

void Promise.all(ICONS.map(generateIcon));
