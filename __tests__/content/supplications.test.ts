import { bundledGuide } from '../../utils/guide/content';
import { loadVerses } from '../../utils/quran/verses';

/**
 * The mushaf and everyday spelling differ in alifs, hamzas and the fathas beside them. What is left
 * is the other letters, each damma and each kasra, so a wrong letter or short vowel still shows.
 */
function skeleton(arabic) {
  const kept = arabic.replace(/[ى\u06E7]/g, 'ي').replace(/[^ب-غف-ي\u064F\u0650 ]/g, '');
  return ` ${kept} `.replace(/ +/g, ' ');
}

const quranic = bundledGuide().supplications.filter(({ source }) => /\d:\d/.test(source.tr));

describe.each(quranic)('the supplication $id', ({ arabic, verses, source }) => {
  test("stands in the Qur'an's text", () => {
    const cited = loadVerses(verses.surah).slice(verses.from - 1, verses.to);
    expect(skeleton(cited.map((verse) => verse.arabic).join(' '))).toContain(skeleton(arabic));
  });

  test('shows the verse that it was checked against', () => {
    expect(source.tr).toContain(`${verses.surah}:${verses.from}`);
    expect(source.en).toContain(`${verses.surah}:${verses.from}`);
  });
});
