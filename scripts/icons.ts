import { writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { GROUND, MARK, SILHOUETTE } from './icons/mark';

/** Android may crop an adaptive icon or a splash to a circle of 61% of its width. */
const CROPPED_SPAN = 1540;

/** `span` is how much of the drawing fits across the picture. */
const PICTURES = {
  icon: { drawing: GROUND + MARK, span: 1024, pixels: 1024 },
  'adaptive-background': { drawing: GROUND, span: CROPPED_SPAN, pixels: 432 },
  'adaptive-foreground': { drawing: MARK, span: CROPPED_SPAN, pixels: 432 },
  'adaptive-monochrome': { drawing: SILHOUETTE, span: CROPPED_SPAN, pixels: 432 },
  notification: { drawing: SILHOUETTE, span: 840, pixels: 96 },
  splash: { drawing: MARK, span: CROPPED_SPAN, pixels: 1152 },
};

for (const [name, { drawing, span, pixels }] of Object.entries(PICTURES)) {
  const viewBox = [-span / 2, -span / 2, span, span].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${drawing}</svg>`;
  const picture = new Resvg(svg, { fitTo: { mode: 'width', value: pixels } }).render();
  const file = `assets/images/${name}.png`;
  writeFileSync(file, picture.asPng());
  console.log(`Wrote ${file}`);
}
