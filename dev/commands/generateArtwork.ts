import { mkdir } from 'node:fs/promises';
import { drawAppIcon, INK } from '@dev/sample-roll/drawAppIcon';
import { drawScene } from '@dev/sample-roll/drawScene';
import sharp from 'sharp';

const ILLUSTRATION_SIZE = { width: 600, height: 750 };

const ILLUSTRATIONS = {
  ridges: { scene: 'ridges', palette: 'dawn', seed: 0 },
  coast: { scene: 'coast', palette: 'noon', seed: 1 },
  skyline: { scene: 'skyline', palette: 'dusk', seed: 14 },
  desert: { scene: 'desert', palette: 'ember', seed: 2 },
  forest: { scene: 'forest', palette: 'mint', seed: 3 },
  lake: { scene: 'lake', palette: 'frost', seed: 6 },
  canyon: { scene: 'canyon', palette: 'terracotta', seed: 8 },
  night: { scene: 'ridges', palette: 'night', seed: 10 },
  dunes: { scene: 'dunes', palette: 'golden', seed: 5 },
} as const;

async function writeIllustrations(): Promise<void> {
  await mkdir('assets/illustrations', { recursive: true });
  for (const [name, options] of Object.entries(ILLUSTRATIONS)) {
    await sharp(await drawScene({ ...options, width: 1200, height: 1500 }))
      .resize(ILLUSTRATION_SIZE)
      .jpeg({ quality: 84, mozjpeg: true })
      .toFile(`assets/illustrations/${name}.jpg`);
  }
}

async function writeIcons(): Promise<void> {
  await drawAppIcon('color', 1024, 1.14).flatten({ background: INK }).toFile('assets/icon.png');
  // Android guarantees only a centered circle of 61% of an adaptive icon's width.
  await drawAppIcon('color', 1024, 0.78).toFile('assets/adaptive-icon.png');
  await drawAppIcon('color', 1024, 1.2).toFile('assets/splash-icon.png');
  await drawAppIcon('white', 96, 1.36).toFile('assets/notification-icon.png');
}

async function generateArtwork(): Promise<void> {
  await writeIllustrations();
  await writeIcons();
  console.log('Wrote the illustrations and icons to assets/.');
}

void generateArtwork();
