import type { Stop } from './liveValue';

/** The ways into and out of the app. */
export type Links = {
  /** The link that started the app, if one did. */
  launchUrl: () => Promise<string | null>;
  onIncoming: (listener: (url: string) => void) => Stop;
  /** False when no app on the phone takes the link. */
  open: (url: string) => Promise<boolean>;
  openAppSettings: () => Promise<void>;
  share: (text: string) => Promise<void>;
  copy: (text: string) => Promise<void>;
};
