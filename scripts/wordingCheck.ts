import { checkGuide } from './content/guide';
import { hadithsSchema, wordingMistakes } from './content/wording';
import { readJson } from './support/readJson';
import { runCommand } from './support/runCommand';

runCommand(() => {
  const file = process.argv[2];
  if (!file) throw new Error('Usage: npm run wording:check -- <file of hadith wordings>');

  const cited = checkGuide().supplications.filter(({ hadith }) => hadith);
  const mistakes = wordingMistakes(cited, readJson(file, hadithsSchema));
  if (mistakes.length > 0) throw new Error(mistakes.join('\n'));
  console.log(`All ${cited.length} supplications that quote a hadith match it letter for letter.`);
});
