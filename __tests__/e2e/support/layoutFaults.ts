/** Runs in the page. Lists unnamed or small controls, and text that is cut, split or untranslated. */
export function findLayoutFaults() {
  const CONTROLS =
    'input, textarea, button, [tabindex="0"]:not([role=none]):not([role=presentation]):not([role=dialog])';
  /** A longer word, such as an address, may have to break. */
  const WORDS = /(?<![\p{L}\p{N}@.:/_])[\p{L}\p{N}:]{2,13}(?![\p{L}\p{N}@:/_])/gu;
  const root = [...document.querySelectorAll('[aria-modal=true]')].pop() ?? document.body;
  const isShown = (element) => element.checkVisibility({ opacityProperty: true });
  const faults = new Set();

  for (const control of root.querySelectorAll(CONTROLS)) {
    if (!isShown(control) || control.closest('[aria-hidden=true]')) continue;
    const name = control.getAttribute('aria-label');
    const { width, height } = control.getBoundingClientRect();
    if (!name) faults.add(`no name: ${control.outerHTML.slice(0, 80)}`);
    if (Math.min(width, height) < 47.5) faults.add(`small target: ${name}`);
  }

  function isCutOff(element, box) {
    let scrolls = false;
    for (let parent = element; parent; parent = parent.parentElement) {
      const { overflowX, overflowY, textOverflow, webkitLineClamp, backgroundColor } =
        getComputedStyle(parent);
      if (textOverflow === 'ellipsis' || webkitLineClamp !== 'none') return false;
      scrolls ||= overflowY === 'auto' || overflowY === 'scroll';
      const frame = parent.getBoundingClientRect();
      const bounds =
        overflowX !== 'visible' ||
        backgroundColor !== 'rgba(0, 0, 0, 0)' ||
        parent.matches(CONTROLS);
      if (bounds && (box.left < frame.left - 1 || box.right > frame.right + 1)) return true;
      if (!scrolls && overflowY === 'hidden' && box.bottom > frame.bottom + 2) return true;
    }
    return false;
  }

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const { data: text, parentElement: element } = node;
    if (!text.trim() || !isShown(element) || element.closest('svg, textarea')) continue;
    if (/^[a-z]+(\.[a-zA-Z]+){2,}$|\{\{|undefined|NaN/.test(text))
      faults.add(`untranslated: ${text}`);

    for (const { 0: word, index } of text.matchAll(WORDS)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lines = new Set([...range.getClientRects()].map((box) => Math.round(box.top / 10)));
      if (lines.size > 1) faults.add(`split word: ${word}`);
      if (isCutOff(element, range.getBoundingClientRect()))
        faults.add(`cut off: ${text.slice(0, 40)}`);
    }
  }
  return [...faults];
}
