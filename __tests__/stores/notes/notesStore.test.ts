import fc from 'fast-check';
import { openNoteDraft } from '../../../stores/notes/noteDraft';
import { createNotesStore } from '../../../stores/notes/notesStore';
import { createDatabase, createDisk } from '../../support/disk';
import { aNote, bodiesOnDisk, notesOnDisk } from '../../support/notes';
import { createPhone, settle } from '../../support/phone';

const bodiesIn = (notes) => [...notes.getState().byId.values()].map((note) => note.body);

async function start(disk = undefined) {
  const phone = await createPhone({ disk });
  const notes = createNotesStore({ ...phone, database: await createDatabase(phone.disk) });
  notes.startSaving();
  return { ...phone, notes };
}

/** Writes that were under way never happen. */
async function killAndStart({ disk }) {
  jest.clearAllTimers();
  const bytes = disk.sqlite.export();
  disk.sqlite.close();
  return start(await createDisk(bytes));
}

test('text from another screen joins the notes that were not loaded yet', async () => {
  const earlier = await start();
  await earlier.notes.add({ title: '', body: 'eski' });
  const { notes } = await killAndStart(earlier);
  await notes.add({ title: '', body: 'yeni' });
  await notes.load();
  expect(bodiesIn(notes)).toEqual(['eski', 'yeni']);
});

test('adding again after a failure makes one note', async () => {
  const { notes, disk } = await start();
  disk.failWrites = true;
  await expect(notes.add({ title: '', body: 'dua' })).rejects.toThrow('full');
  disk.failWrites = false;
  await notes.add({ title: '', body: 'dua' });
  expect(bodiesIn(notes)).toEqual(['dua']);
});

test('keys typed during a slow write share the next one', async () => {
  const { notes, disk } = await start();
  disk.delayMs = 100;
  for (const body of ['d', 'du', 'dua', 'dual', 'duala', 'dualar']) {
    notes.put(aNote({ id: 'one', body }));
    await settle(10);
  }
  await settle(140);
  expect(bodiesOnDisk(disk)).toEqual(['dualar']);
});

test('a write that was waiting does not bring a deleted note back', async () => {
  const { notes, disk } = await start();
  disk.delayMs = 100;
  notes.put(aNote({ id: 'one', body: 'dua' }));
  void notes.remove('one');
  void notes.flush();
  await settle(1000);
  expect(bodiesOnDisk(disk)).toEqual([]);
});

test('a note that could not be deleted stays listed', async () => {
  const { notes, disk } = await start();
  notes.put(aNote({ id: 'one', body: 'dua' }));
  await notes.flush();
  disk.failWrites = true;
  await expect(notes.remove('one')).rejects.toThrow('full');
  expect(bodiesIn(notes)).toEqual(['dua']);
});

test('notes that could not be read can be loaded again', async () => {
  const { notes, disk } = await start();
  disk.sqlite.exec('ALTER TABLE notes RENAME TO away');
  await notes.load();
  expect(notes.getState().loading).toBe('failed');
  disk.sqlite.exec('ALTER TABLE away RENAME TO notes');
  await notes.load();
  expect(notes.getState().loading).toBe('done');
});

describe('through random typing, leaving, backgrounding and killing on an unreliable disk', () => {
  const IDS = ['a', 'b', 'c'];
  const step = (name, value, weight = 1) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(name), value),
  });
  const steps = fc.array(
    fc.oneof(
      step('type', fc.constantFrom('a', 'İ', "'", '%', '🕋', '\nب'), 5),
      step('wait', fc.integer({ min: 0, max: 300 }), 3),
      step('leaveFor', fc.constantFrom(...IDS)),
      step('active', fc.boolean()),
      step('disk', fc.record({ delayMs: fc.nat(200), failWrites: fc.boolean() }), 2),
      step('kill', fc.constant(null)),
    ),
    { minLength: 20, maxLength: 60 },
  );

  /** Keys are only ever added, so text that was kept is a start of whatever is kept later. */
  async function play(script, afterEachStep = (_state) => {}) {
    const typed = new Map();
    const shownAsSaved = new Map();
    let app = await start();
    const open = (id) => openNoteDraft(aNote({ id }), app.notes, app.services.clock);
    let draft = open('a');

    const actions = {
      type(key) {
        const { id, body } = draft.note();
        typed.set(id, (typed.get(id) ?? '') + key);
        draft.change({ body: body + key });
      },
      wait: settle,
      leaveFor(id) {
        app.notes.flush().catch(() => {});
        draft = open(id);
      },
      active: (active) => app.world.setState({ active }),
      disk: (state) => Object.assign(app.disk, state),
      async kill() {
        const { delayMs, failWrites } = app.disk;
        app = await killAndStart(app);
        await app.notes.load();
        Object.assign(app.disk, { delayMs, failWrites });
        typed.clear();
        for (const { id, body } of notesOnDisk(app.disk)) typed.set(id, body);
        draft = open('a');
      },
    };

    for (const [name, value] of script) {
      await actions[name](value);
      if (draft.status() === 'saved') shownAsSaved.set(draft.note().id, draft.note().body);
      afterEachStep({ shownAsSaved, disk: app.disk });
    }
    return { app, typed };
  }

  const check = (holds) => fc.assert(fc.asyncProperty(steps, holds), { seed: 1448, numRuns: 60 });

  test('whatever was shown as saved is on the disk, once', () =>
    check(async (script) => {
      await play(script, ({ shownAsSaved, disk }) => {
        for (const [id, shown] of shownAsSaved) {
          const kept = notesOnDisk(disk).filter((note) => note.id === id);
          expect(kept.map(({ body }) => body.slice(0, shown.length))).toEqual([shown]);
        }
      });
    }));

  test('everything typed is saved on leaving the app, once the disk works', () =>
    check(async (script) => {
      const { app, typed } = await play([
        ...script,
        ['active', true],
        ['disk', { failWrites: false }],
        ['active', false],
        ['wait', 60_000],
      ]);
      expect(new Map(notesOnDisk(app.disk).map(({ id, body }) => [id, body]))).toEqual(typed);
    }));
});
