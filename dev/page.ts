import { readQuery } from './address';
import { createWorld, type Knobs, type World } from './world';

const STORAGE_KEY = 'refik-preview-knobs';

/** The knobs as they were before a reload, changed by any that the page's address sets. */
export function openPageWorld(): World {
  const address = new URL(location.href);
  const { knobs, rest } = readQuery(address.search);
  address.search = rest;
  history.replaceState(null, '', address);

  const world = createWorld(
    JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<Knobs>,
  );
  world.subscribe((state) => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)));
  world.setState({ active: true, ...knobs });
  // The browser's own offline switch is the pretend phone's flight mode too.
  for (const change of ['online', 'offline']) {
    addEventListener(change, () => world.setState({ online: navigator.onLine }));
  }
  return world;
}

/** What tapping `refik://<path>` does on a phone. */
export function followLink(path: string): void {
  history.pushState(null, '', `/${path}`);
  dispatchEvent(new PopStateEvent('popstate'));
}
