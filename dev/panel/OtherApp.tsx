import { useStore } from 'zustand';
import { SECOND_MS } from '../../constants/time';
import type { PreviewServices } from '../previewServices';
import { SystemBanner } from './SystemBanner';

const SHOWN_MS = 4 * SECOND_MS;
const LONGEST_TEXT = 120;
const APPS = [
  { name: 'dialer', takes: /^link tel:/ },
  { name: 'mail app', takes: /^link mailto:/ },
  { name: 'WhatsApp chat', takes: /^link https:\/\/wa\.me/ },
  { name: 'maps app', takes: /^link .*maps/ },
  { name: 'browser', takes: /^link/ },
  { name: 'share sheet', takes: /^share/ },
  { name: 'settings', takes: /^settings/ },
];

type OtherAppProps = { services: PreviewServices };

/** The preview has no other apps, so it says which one a phone would open. */
export function OtherApp({ services }: OtherAppProps) {
  const handovers = useStore(services.links.handovers);
  const last = handovers.at(-1);
  const app = last && APPS.find(({ takes }) => takes.test(`${last.to} ${last.text}`));
  if (!app) return null;

  return (
    <SystemBanner key={handovers.length} label="Other app" shownMs={SHOWN_MS}>
      <strong>The phone opens its {app.name}</strong>
      {last.text.slice(0, LONGEST_TEXT)}
    </SystemBanner>
  );
}
