/** Without this permission, Android delivers an alert up to an hour late and does not say so. */
export type ExactAlarms = {
  /** Always true on iOS. It can change only while the app is away. */
  areAllowed: () => boolean;
  /** Opens the system page that allows them. */
  openSettings: () => Promise<void>;
};
