/** A setting of the phone's that lets alerts show but not sound. */
export type Muting = 'soundOff' | 'doNotDisturb';

/** A reason why an alert would not be heard on time. */
export type AlertFault = 'permission' | 'notScheduled' | 'inexact' | Muting;

export type AlertHealth = {
  permitted: boolean;
  /** Whether the phone took the whole plan. */
  scheduled: boolean;
  exact: boolean;
  muting: Muting | null;
};

/** The gravest comes first. Without permission nothing rings, so no other fault is listed. */
export function faultsOf({ permitted, scheduled, exact, muting }: AlertHealth): AlertFault[] {
  if (!permitted) return ['permission'];

  const faults: AlertFault[] = [];
  if (!scheduled) faults.push('notScheduled');
  if (!exact) faults.push('inexact');
  if (muting) faults.push(muting);
  return faults;
}
