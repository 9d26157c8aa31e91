import { useTranslation } from 'react-i18next';
import { useAddNote } from '../../hooks/notes/useAddNote';
import { useOnline } from '../../hooks/useOnline';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { openingTrack } from '../../utils/quran/tracks';
import { verseLabel } from '../../utils/quran/verseLabel';
import { quoteVerse, type ReaderVerse } from '../../utils/quran/verses';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

type VerseSheetProps = { surah: number; verse: ReaderVerse; onClose: () => void };

export function VerseSheet({ surah, verse, onClose }: VerseSheetProps) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { recitation } = useStores();
  const online = useOnline();
  const addNote = useAddNote();
  const place = { surah, verse: verse.number };
  const title = verseLabel(place, t);

  function listen() {
    onClose();
    recitation.play(openingTrack(place));
  }

  function save() {
    onClose();
    void addNote({ title, body: quoteVerse(verse) });
  }

  // On iOS the share sheet stands on this one, and would close with it.
  const share = () => void links.share(`${quoteVerse(verse)}\n\n${title}`).then(onClose);

  return (
    <Sheet title={title} onClose={onClose}>
      <Button
        icon={online ? 'play' : 'wifi-off'}
        label={t(online ? 'quran.listenFromHere' : 'quran.player.offline')}
        disabled={!online}
        onPress={listen}
      />
      <Button kind="outline" icon="notebook-plus" label={t('notes.saveTo')} onPress={save} />
      <Button kind="outline" icon="share-variant" label={t('common.share')} onPress={share} />
    </Sheet>
  );
}
