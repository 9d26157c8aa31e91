import { useEffect, useState } from 'react';
import type { PlacesReply } from '../../api/contract';
import type { Reply } from '../../services/backend';
import { createLatestCall } from '../../utils/async/latestCall';
import { useLanguage } from '../useLanguage';
import { useStores } from '../useStores';

type Outcome = Reply<PlacesReply> | 'searching' | null;

/** Call `search` on submit only: the provider's terms forbid a request for each key. */
export function usePlaceSearch() {
  const { guestBackend } = useStores();
  const lang = useLanguage();
  const [outcome, setOutcome] = useState<Outcome>(null);
  const [call] = useState(createLatestCall);

  useEffect(() => call.abort, [call]);

  async function search(typed: string): Promise<void> {
    const q = typed.trim();
    if (!q) return;
    const signal = call.start();
    setOutcome('searching');
    const reply = await guestBackend.places({ q, lang }, signal);
    if (!signal.aborted) setOutcome(reply);
  }

  const searching = outcome === 'searching';
  return { reply: searching ? null : outcome, searching, search };
}
