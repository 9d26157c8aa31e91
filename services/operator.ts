import type { KnownCode } from '../utils/access/knownCodes';

/** The tour operator that this build is for. Numbers are international: `+90 532 123 45 67`. */
export type Operator = {
  name: string;
  whatsapp: string;
  phone: string;
  email: string;
  /** Answered by the operator's staff in Saudi Arabia. */
  dutyPhone?: string;
  /** Neither address ends in a slash. */
  apiUrl: string;
  recitationUrl: string;
  /** The app's id in both stores. */
  appId: string;
  guestCodes: KnownCode[];
};
