export type ChecklistItem = { text: string; done: boolean };

/** A checklist is a plain body: one item a line, with this in front of those that are done. */
const TICK = '✓ ';

export function readItems(body: string): ChecklistItem[] {
  return body.split('\n').map((line) => {
    const done = line.startsWith(TICK);
    return { text: done ? line.slice(TICK.length) : line, done };
  });
}

export function filledItems(body: string): ChecklistItem[] {
  return readItems(body).filter(({ text }) => text.trim() !== '');
}

function writeItems(items: ChecklistItem[]): string {
  return items.map(({ text, done }) => (done ? TICK + text : text)).join('\n');
}

export function withoutBlankItems(body: string): string {
  return writeItems(filledItems(body));
}

/** A line break in the new text starts another item, so a pasted list becomes items. */
export function changeItem(body: string, index: number, change: Partial<ChecklistItem>): string {
  return writeItems(
    readItems(body).map((item, at) => (at === index ? { ...item, ...change } : item)),
  );
}

export function removeItem(body: string, index: number): string {
  return writeItems(readItems(body).filter((_, at) => at !== index));
}

/** Makes a blank item to type in after this one, unless this one is blank itself. */
export function itemAfter(body: string, index: number): { body: string; index: number } {
  const text = readItems(body)[index]?.text ?? '';
  if (text.trim() === '') return { body, index };
  return { body: changeItem(body, index, { text: `${text}\n` }), index: index + 1 };
}
