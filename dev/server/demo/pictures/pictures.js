import sharp from 'sharp';
import * as indoors from './indoors.js';
import * as outdoors from './outdoors.js';
import { flatten, shape, stroke } from './shapes.js';

const SCENES = { ...indoors, ...outdoors };

export const SCENE_NAMES = Object.keys(SCENES);

const render = (width, height, parts) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${flatten(parts)}</svg>`,
    ),
  );

/** A hazard as it was found, or once it has been put right. */
export const drawScene = (name, isFixed) =>
  render(800, 600, SCENES[name](isFixed)).jpeg({ quality: 85 }).toBuffer();

export const drawLogo = () =>
  render(240, 240, [
    shape('M120 8L220 44V120Q220 196 120 234Q20 196 20 120V44Z', '#14655B'),
    stroke('M72 122l34 34l64 -72', '#FFFFFF', 22),
  ])
    .png()
    .toBuffer();
