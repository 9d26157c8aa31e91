import { NOTE_STARTERS } from '../../constants/noteStarters';
import type { Translate } from '../../locales/i18n';
import type { Instant } from '../time/zone';
import { blankNote, type Note } from './note';

/** Which note the editor opens, and how it begins if there is none with that id. */
export type NoteParams = { id: string; starter?: string };

export function startNote({ id, starter }: NoteParams, t: Translate, now: Instant): Note {
  const blank = blankNote(id, now);
  const chosen = NOTE_STARTERS.find(({ name }) => name === starter);
  if (!chosen) return blank;

  const { name, isChecklist } = chosen;
  const items = name === 'packing' ? t('notes.packingList', { returnObjects: true }) : [];
  return { ...blank, title: t(`notes.starters.${name}`), body: items.join('\n'), isChecklist };
}
