import { isRightToLeft } from '../text/direction';

type Passage = { text: string; arabic: boolean };

/** Models write some Markdown even when they are told not to. */
export function withoutMarkdown(answer: string): string {
  return answer
    .replaceAll('**', '')
    .replace(/^(#{1,6}|>) +/gm, '')
    .replace(/^( *)[*-] +/gm, '$1• ')
    .trim();
}

/** Arabic lines stand apart, since they take another typeface and direction. */
export function passagesOf(answer: string): Passage[] {
  const passages: Passage[] = [];
  for (const paragraph of answer.split(/\n\s*\n/)) {
    let current: Passage | undefined;
    for (const line of paragraph.split('\n')) {
      const arabic = isRightToLeft(line);
      if (current?.arabic === arabic) {
        current.text += `\n${line}`;
      } else {
        current = { text: line, arabic };
        passages.push(current);
      }
    }
  }
  return passages;
}
