import { createStore } from 'zustand/vanilla';
import type { Links } from '../../services/links';
import type { World } from '../world';

type Handover = { to: 'link' | 'settings' | 'share' | 'clipboard'; text: string };

export function standInLinks(world: World) {
  const listeners = new Set<(url: string) => void>();
  /** Everything that the app has handed to the rest of the phone, oldest first. */
  const handovers = createStore<Handover[]>(() => []);

  function handOver(to: Handover['to'], text = '') {
    handovers.setState((earlier) => [...earlier, { to, text }], true);
    return Promise.resolve();
  }

  const links: Links = {
    launchUrl: () => Promise.resolve(null),
    onIncoming(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async open(url) {
      const { linksOpen } = world.getState();
      if (linksOpen) await handOver('link', url);
      return linksOpen;
    },
    openAppSettings: () => handOver('settings'),
    share: (text) => handOver('share', text),
    copy: (text) => handOver('clipboard', text),
  };

  return {
    ...links,
    handovers,
    arrive: (url: string) => listeners.forEach((listener) => listener(url)),
  };
}
