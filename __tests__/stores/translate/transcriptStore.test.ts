import { loadTranslations } from '../../../database/translations';
import { createTranscriptStore } from '../../../stores/translate/transcriptStore';
import { createDatabase } from '../../support/disk';
import { createPhone, settle } from '../../support/phone';

test('a translation that could not be saved is saved with the next one, in its place', async () => {
  const { services, disk } = await createPhone();
  const database = await createDatabase(disk);
  const transcript = createTranscriptStore({ services, database });

  for (const id of ['first', 'second', 'third']) {
    disk.failWrites = id === 'second';
    transcript.add({
      id,
      srcLang: 'tr',
      tgtLang: 'ar',
      srcText: 'Evet',
      tgtText: 'نعم',
      createdAt: 0,
    });
    await settle();
  }

  expect((await loadTranslations(database)).map(({ id }) => id)).toEqual([
    'third',
    'second',
    'first',
  ]);
});
