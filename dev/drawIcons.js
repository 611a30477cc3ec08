// Draws the app's icons from the mark. Run it after a change to core/brand: node dev/drawIcons.js
import path from 'node:path';
import { MARK_SVG } from '@toeboard/core/brand/mark.js';
import { PALETTE } from '@toeboard/core/brand/palette.js';
import sharp from 'sharp';

const ASSETS = path.join(import.meta.dirname, '../mobile/assets');
const TILE = /<rect width[^>]+>/;

const draw = (svg, size) => sharp(Buffer.from(svg), { density: 1200 }).resize(size);

const ICONS = {
  // iOS rounds the corners itself, and refuses an icon with transparency.
  'icon.png': draw(MARK_SVG, 1024).flatten({ background: PALETTE.primary }),
  // Android draws the tile itself, and may crop a third of the picture away.
  'adaptive-icon.png': draw(MARK_SVG.replace(TILE, ''), 624).extend({
    top: 200,
    right: 200,
    bottom: 200,
    left: 200,
    background: 'transparent',
  }),
  'splash.png': draw(MARK_SVG, 512),
  'mark.png': draw(MARK_SVG, 192),
};

for (const [name, image] of Object.entries(ICONS)) await image.toFile(path.join(ASSETS, name));
