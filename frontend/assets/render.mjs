// Renders every icon from mark.svg. Run `node frontend/assets/render.mjs` after changing it.
import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { fileURLToPath, URL } from 'node:url';
import sharp from 'sharp';

const INK = '#111111';
const beside = (name) => fileURLToPath(new URL(name, import.meta.url));
const coloured = await readFile(beside('mark.svg'), 'utf8');
const white = coloured.replace(/#22C55E|#3B82F6/g, '#FFFFFF');

/** `share` is the mark's part of the width. Android crops an adaptive icon to its middle 61%. */
const IMAGES = [
  { name: 'icon', side: 1024, share: 0.62, backdrop: INK },
  { name: 'adaptive-icon', side: 1024, share: 0.44 },
  { name: 'monochrome-icon', side: 1024, share: 0.44, mark: white },
  { name: 'notification-icon', side: 96, share: 0.875, mark: white },
  { name: 'favicon', side: 64, share: 0.75, backdrop: INK },
  { name: 'splash-icon', side: 512, share: 0.875 },
  // A browser may crop these to a circle of 80% of their width.
  { name: '../public/icons/180', side: 180, share: 0.62, backdrop: INK },
  { name: '../public/icons/192', side: 192, share: 0.58, backdrop: INK },
  { name: '../public/icons/512', side: 512, share: 0.58, backdrop: INK },
];

for (const { name, side, share, backdrop, mark = coloured } of IMAGES) {
  const input = await sharp(Buffer.from(mark), { density: 720 })
    .resize(Math.round(side * share))
    .toBuffer();
  const background = backdrop ?? 'transparent';
  await sharp({ create: { width: side, height: side, channels: 4, background } })
    .composite([{ input }])
    .png({ palette: true })
    .toFile(beside(`${name}.png`));
}
