// Draws the app's icons from the cat mark: `npm run icons`.
import { join } from 'node:path';
import sharp from 'sharp';

import { catMarkPaths } from '../src/assets/catMark.js';
import { coats, colors, gradients } from '../src/theme.js';

const [mint] = coats;
const white = { fur: colors.surface, ear: mint.ear };

const path = ({ d, fill, stroke = 'none', strokeWidth = 0 }) =>
  `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-linecap="round"/>`;

const scaled = (scale, shapes) =>
  `<g transform="translate(50 50) scale(${scale}) translate(-50 -49)">${shapes}</g>`;

const mark = (coat, scale) => scaled(scale, catMarkPaths(coat).map(path).join(''));

const stops = gradients.header
  .map((color, index) => `<stop offset="${index / 2}" stop-color="${color}"/>`)
  .join('');
const ground = (radius) =>
  `<linearGradient id="ground" x2="0" y2="1">${stops}</linearGradient>` +
  `<rect width="100" height="100" rx="${radius}" fill="url(#ground)"/>`;

/** Android keeps only a notification icon's alpha, so the features are cut out of the head. */
function silhouette(scale) {
  const [head, ...features] = catMarkPaths(white);
  const holes = features.map((shape) =>
    path(shape.stroke ? { ...shape, stroke: 'black' } : { ...shape, fill: 'black' }),
  );
  const mask = `<mask id="face">${path(head)}${holes.join('')}</mask>`;
  return scaled(scale, `${mask}<g mask="url(#face)">${path(head)}</g>`);
}

// Android crops an adaptive icon to the middle 61%, and a splash icon to a circle.
const ICONS = [
  { name: 'icon', size: 1024, shapes: ground(0) + mark(white, 0.8) },
  { name: 'adaptive-icon', size: 1024, shapes: mark(mint, 0.56) },
  { name: 'monochrome-icon', size: 1024, shapes: silhouette(0.56) },
  { name: 'splash-icon', size: 1024, shapes: mark(mint, 0.85) },
  { name: 'notification-icon', size: 96, shapes: silhouette(1.15) },
  { name: 'favicon', size: 96, shapes: ground(22) + mark(white, 0.9) },
];

for (const { name, size, shapes } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${size}" height="${size}">${shapes}</svg>`;
  const file = join(import.meta.dirname, '../src/assets', `${name}.png`);
  await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(file);
  console.log(`Drew ${name}.png`);
}
