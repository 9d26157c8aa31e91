import { passagesOf, withoutMarkdown } from '../../../utils/assistant/answerText';

test('headings, bold and bullets become plain text', () => {
  expect(withoutMarkdown('## İhram\n* **Niyet** edin\n- 2 * 7 şavt\n')).toBe(
    'İhram\n• Niyet edin\n• 2 * 7 şavt',
  );
});

test('an Arabic line stands apart, and the lines of a list stay together', () => {
  expect(passagesOf('Şöyle deyin:\nلَبَّيْكَ\n\n1. Niyet\n2. Tavaf (طواف)')).toEqual([
    { text: 'Şöyle deyin:', arabic: false },
    { text: 'لَبَّيْكَ', arabic: true },
    { text: '1. Niyet\n2. Tavaf (طواف)', arabic: false },
  ]);
});
