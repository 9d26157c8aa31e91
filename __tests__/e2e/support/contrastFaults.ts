import { contrast } from '../../support/contrast';

const NO_TEXT = '* { -webkit-text-fill-color: transparent !important; }';

/** Measures each text in view against the pixels that are really behind it. */
export async function findContrastFaults(page) {
  const picture = await page.screenshot({ style: NO_TEXT, scale: 'css' });
  const samples = await page.evaluate(sampleTextEnds, picture.toString('base64'));
  const weak = samples.filter(({ ink, ground }) => contrast(ink, ground) < 4.5);
  return [...new Set(weak.map(({ text }) => `low contrast: ${text.slice(0, 40)}`))];
}

/** Runs in the page. */
async function sampleTextEnds(base64) {
  const bytes = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
  const bitmap = await createImageBitmap(new Blob([bytes]));
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d', {
    willReadFrequently: true,
  });
  canvas.drawImage(bitmap, 0, 0);

  // What scrolls under the pill or a toast also passes through its shadow.
  const SHADOW = 24;
  const floating = [...document.querySelectorAll('[role=tablist], [role=status]')];
  function isInPlainView(element, x, y) {
    const shaded = floating.some((cover) => {
      const { top, bottom, height } = cover.getBoundingClientRect();
      return height > 0 && !cover.contains(element) && y > top - SHADOW && y < bottom + SHADOW;
    });
    return !shaded && document.elementFromPoint(x, y) === element;
  }

  const samples = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const { data: text, parentElement: element } = walker.currentNode;
    if (!/[\p{L}\p{N}]/u.test(text) || element.closest('svg, [aria-disabled=true]')) continue;
    const ink = getComputedStyle(element)
      .color.match(/[\d.]+/g)
      .map(Number);
    range.selectNode(walker.currentNode);

    for (const { left, right, top, height } of range.getClientRects()) {
      const y = top + height / 2;
      for (const x of [left + 2, right - 2].filter((end) => isInPlainView(element, end, y))) {
        samples.push({ text, ink, ground: [...canvas.getImageData(x, y, 1, 1).data] });
      }
    }
  }
  return samples;
}
