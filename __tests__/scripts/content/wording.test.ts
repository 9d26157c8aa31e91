import { wordingMistakes } from '../../../scripts/content/wording';

describe('the wording check', () => {
  const hadith = { collection: 'muslim', chapter: 6, entry: 82 };
  const wordings = [{ ...hadith, arabic: 'فليقل: "اللهم افتح لى أبواب رحمتك".' }];
  const mistakesIn = (arabic, file = wordings) =>
    wordingMistakes([{ id: 'door', arabic, hadith }], file);

  test('lets vowel marks and punctuation differ', () => {
    expect(mistakesIn('اللَّهُمَّ، افْتَحْ لِي أَبْوَابَ رَحْمَتِكَ')).toEqual([]);
  });

  test.each([
    ['a wrong letter', 'اللهم افتخ لي أبواب رحمتك'],
    ['a missing word', 'اللهم افتح أبواب رحمتك'],
    ['a word cut short', 'اللهم افتح لي أبواب رحمت'],
  ])('finds %s', (_, arabic) => {
    expect(mistakesIn(arabic)).toEqual(['"door" > arabic: differs from muslim 6/82']);
  });

  test('says so when the file lacks the cited hadith', () => {
    expect(mistakesIn('اللهم', [])).toEqual([
      '"door" > hadith: the wording file has no muslim 6/82',
    ]);
  });
});
