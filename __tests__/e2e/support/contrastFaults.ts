const NO_TEXT = '* { -webkit-text-fill-color: transparent !important; }';

/** Measures each text in view against the pixels that are really behind it. */
export async function findContrastFaults(page) {
  const picture = await page.screenshot({ style: NO_TEXT, scale: 'css' });
  return page.evaluate(measure, picture.toString('base64'));
}

async function measure(base64) {
  const bitmap = await createImageBitmap(
    new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))]),
  );
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d', {
    willReadFrequently: true,
  });
  canvas.drawImage(bitmap, 0, 0);

  // WCAG 2's relative luminance.
  function luminance([red, green, blue]) {
    const linear = (value) =>
      value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4;
    return 0.2126 * linear(red) + 0.7152 * linear(green) + 0.0722 * linear(blue);
  }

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

  const faults = new Set();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const { data: text, parentElement: element } = walker.currentNode;
    if (!/[\p{L}\p{N}]/u.test(text) || element.closest('svg, [aria-disabled=true]')) continue;
    const ink = luminance(
      getComputedStyle(element)
        .color.match(/[\d.]+/g)
        .map(Number),
    );
    range.selectNode(walker.currentNode);

    for (const { left, right, top, height } of range.getClientRects()) {
      const y = top + height / 2;
      for (const x of [left + 2, right - 2].filter((side) => isInPlainView(element, side, y))) {
        const ground = luminance(canvas.getImageData(x, y, 1, 1).data);
        const contrast = (Math.max(ink, ground) + 0.05) / (Math.min(ink, ground) + 0.05);
        if (contrast < 4.5) faults.add(`contrast ${contrast.toFixed(1)}: ${text.slice(0, 40)}`);
      }
    }
  }
  return [...faults];
}
