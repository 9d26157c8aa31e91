import { storedSetting } from '../database/settings';
import { CODE_LENGTH } from '../utils/access/guestCode';
import { recognise } from '../utils/access/knownCodes';
import { openSavedStore } from './savedStore';
import type { StoreDeps } from './storeDeps';

/** A code that was made after this release has no label. */
type Access = { code: string | null; label: string | null };

/** `unverified` is a code that the phone does not know, when the server cannot be asked. */
export type CodeRefusal = 'wrongLength' | 'wrong' | 'ended' | 'unverified';

const SAVED_ACCESS = storedSetting<Access>('access', { code: null, label: null });

/** The guest code. Once there is one, only erasing the phone's data takes it away. */
export async function openAccessStore({ services, database }: StoreDeps) {
  const { save, ...store } = await openSavedStore(database, SAVED_ACCESS);

  async function refusalOf(code: string, known: boolean): Promise<CodeRefusal | null> {
    const current = store.getState().code;
    if (code.length !== CODE_LENGTH) return 'wrongLength';
    if (code === current || (known && current === null)) return null;

    // A known code is asked about too, so that an old invitation cannot replace a working code.
    const reply = await services.backend.checkCode({ code });
    if (reply.ok) return null;
    if (reply.failure === 'codeRefused') return known ? 'ended' : 'wrong';
    return known ? null : 'unverified';
  }

  /** Keeps the code and resolves to null, or resolves to why not. It rejects if the write fails. */
  async function enter(code: string): Promise<CodeRefusal | null> {
    const known = recognise(code, services.operator.guestCodes);
    const refusal = await refusalOf(code, known !== undefined);
    if (!refusal) await save({ code, label: known?.label ?? null });
    return refusal;
  }

  return { ...store, enter };
}

export type AccessStore = Awaited<ReturnType<typeof openAccessStore>>;
