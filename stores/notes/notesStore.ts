import { nanoid } from 'nanoid/non-secure';
import { createStore } from 'zustand/vanilla';
import { deleteNote, loadNotes, saveNote } from '../../database/notes';
import type { Stop } from '../../services/liveValue';
import { createSerialQueue } from '../../utils/async/serialQueue';
import { splitIntoNotes } from '../../utils/notes/limits';
import { blankNote, isEmptyNote, type Note, type NoteText } from '../../utils/notes/note';
import type { StoreDeps } from '../storeDeps';

type NotesState = {
  loading: 'pending' | 'done' | 'failed';
  /** Each note as it was last typed, whether or not the disk has caught up. */
  byId: ReadonlyMap<string, Note>;
  /** The notes that the disk is behind on. One stays `failed` until a write of it works. */
  unsaved: ReadonlyMap<string, 'saving' | 'failed'>;
};

function without<Value>(map: ReadonlyMap<string, Value>, id: string) {
  const rest = new Map(map);
  rest.delete(id);
  return rest;
}

/** The text lives here and not in the editor, so that leaving the editor can never lose it. */
export function createNotesStore({ services, database }: StoreDeps) {
  const store = createStore<NotesState>(() => ({
    loading: 'pending',
    byId: new Map(),
    unsaved: new Map(),
  }));
  const enqueue = createSerialQueue();
  let stopped = false;

  async function load() {
    if (store.getState().loading === 'done') return;
    try {
      const stored = (await loadNotes(database)).map((note) => [note.id, note] as const);
      store.setState(({ byId }) => ({ loading: 'done', byId: new Map([...stored, ...byId]) }));
    } catch {
      store.setState({ loading: 'failed' });
    }
  }

  /** Writes the note as it is by now, so keys typed during a slow write share the next one. */
  async function write(id: string) {
    const note = store.getState().byId.get(id);
    if (stopped || !note || !store.getState().unsaved.has(id)) return;
    try {
      await (isEmptyNote(note) ? deleteNote(database, id) : saveNote(database, note));
      const { byId, unsaved } = store.getState();
      if (byId.get(id) === note) store.setState({ unsaved: without(unsaved, id) });
    } catch {
      store.setState(({ unsaved }) => ({ unsaved: new Map(unsaved).set(id, 'failed') }));
    }
  }

  function put(note: Note) {
    store.setState(({ byId, unsaved }) => ({
      byId: new Map(byId).set(note.id, note),
      unsaved: unsaved.has(note.id) ? unsaved : new Map(unsaved).set(note.id, 'saving'),
    }));
    void enqueue(() => write(note.id));
  }

  async function writeUnsaved() {
    for (const id of store.getState().unsaved.keys()) await write(id);
  }

  /** Tries every unsaved note again, and rejects if one still cannot be written. */
  async function flush() {
    await enqueue(writeUnsaved);
    if (hasFailedWrite(store.getState())) throw new Error('A note could not be saved.');
  }

  /** Keeps text from another screen, all of it or none. That screen still has it if this rejects. */
  async function add(text: NoteText) {
    const now = services.clock.now();
    const notes = splitIntoNotes(text).map((part) => ({ ...blankNote(nanoid(), now), ...part }));
    await database.transaction(async (sql) => {
      for (const note of notes) await saveNote(sql, note);
    });
    const added = notes.map((note) => [note.id, note] as const);
    store.setState(({ byId }) => ({ byId: new Map([...byId, ...added]) }));
  }

  async function remove(id: string) {
    await deleteNote(database, id);
    store.setState(({ byId, unsaved }) => ({
      byId: without(byId, id),
      unsaved: without(unsaved, id),
    }));
  }

  function startSaving(): Stop {
    stopped = false;
    const unsubscribe = services.device.active.subscribe(() => void enqueue(writeUnsaved));
    return () => {
      stopped = true;
      unsubscribe();
    };
  }

  return {
    ...store,
    load: () => enqueue(load),
    remove: (id: string) => enqueue(() => remove(id)),
    put,
    add,
    flush,
    startSaving,
  };
}

export type NotesStore = ReturnType<typeof createNotesStore>;

export function hasFailedWrite({ unsaved }: NotesState): boolean {
  return [...unsaved.values()].includes('failed');
}
