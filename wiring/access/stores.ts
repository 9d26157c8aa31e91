import type { Stop } from '../../services/liveValue';
import { openAccessStore } from '../../stores/accessStore';
import type { BaseDeps } from '../../stores/baseStores';
import { createNotesStore } from '../../stores/notesStore';
import type { Stores } from '../../stores/stores';

export async function openAccessStores(deps: BaseDeps) {
  return { access: await openAccessStore(deps), notes: createNotesStore(deps) };
}

export type AccessStores = Awaited<ReturnType<typeof openAccessStores>>;

export function accessStarts(deps: BaseDeps & Stores): Stop[] {
  return [deps.notes.startSaving()];
}
