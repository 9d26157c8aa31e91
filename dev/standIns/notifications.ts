import { createStore } from 'zustand/vanilla';
import { DAY_MS, MINUTE_MS } from '../../constants/time';
import type { NotificationService, TappedAlert } from '../../services/notifications';
import type { Alert } from '../../utils/alerts/alert';
import type { Muting } from '../../utils/alerts/faults';
import { PHONE_TONE } from '../../utils/alerts/sounds';
import type { Instant } from '../../utils/time/zone';
import { changeWhileAway, liveKnob, type World } from '../world';
import { standInClock } from './clock';
import { standInPermission } from './permission';

const IOS_LIMIT = 64;
const INEXACT_DELAY_MS = 20 * MINUTE_MS;

/** `showsAt` is when the system really shows it: never, for an alarm that it has dropped. */
export type HeldAlert = Alert & { showsAt: Instant };

type Tray = { scheduled: HeldAlert[]; delivered: HeldAlert[]; muting: Muting | null };

/** As on a phone, a tap waits for the app to start and is reported again on each return to it. */
function standInTaps(world: World) {
  let listener: ((alert: TappedAlert) => void) | null = null;
  let last: TappedAlert | null = null;

  function report() {
    if (last && world.getState().active) listener?.(last);
  }
  liveKnob(world, 'active').subscribe(report);

  const onTap: NotificationService['onTap'] = (own) => {
    listener = own;
    report();
    return () => {
      listener = null;
      last = null;
    };
  };

  function tap({ id, at, sound }: Alert) {
    last = { id, at, soundId: sound.id };
    changeWhileAway(world);
  }

  return { onTap, tap };
}

/** It delivers by the stand-in clock, whether or not the app is running. */
export function standInNotifications(world: World) {
  const clock = standInClock(world);
  const tray = createStore<Tray>(() => ({ scheduled: [], delivered: [], muting: null }));
  const channels = new Set<string>();
  const { onTap, tap } = standInTaps(world);
  let timer: ReturnType<typeof setTimeout> | undefined;

  const scheduled = () => tray.getState().scheduled;
  const without = (id: string) => scheduled().filter((alert) => alert.id !== id);

  function hold(alerts: HeldAlert[]) {
    const now = clock.now();
    const queue = [...alerts].sort((a, b) => a.at - b.at).slice(0, IOS_LIMIT);
    const waiting = queue.filter(({ showsAt }) => showsAt > now);
    const due = queue.filter(({ showsAt }) => showsAt <= now);
    const shown = world.getState().notifications === 'granted' ? due : [];
    tray.setState(({ delivered }) => ({ scheduled: waiting, delivered: [...delivered, ...shown] }));

    clearTimeout(timer);
    if (waiting.length === 0) return;
    const wait = Math.min(DAY_MS, ...waiting.map(({ showsAt }) => showsAt - now));
    timer = setTimeout(() => hold(scheduled()), wait);
  }
  world.subscribe(() => hold(scheduled()));

  function asHeld(alert: Alert): HeldAlert {
    const { system, exactAlarms } = world.getState();
    if (system === 'ios') return { ...alert, showsAt: alert.at };
    return {
      ...alert,
      sound: channels.has(alert.sound.id) ? alert.sound : PHONE_TONE,
      showsAt: alert.at + (exactAlarms ? 0 : INEXACT_DELAY_MS),
    };
  }

  function mute(muting: Muting | null) {
    tray.setState({ muting });
    changeWhileAway(world);
  }

  const service: NotificationService = {
    ...standInPermission(world, 'notifications'),
    prepareSounds(sounds) {
      sounds.forEach(({ id }) => channels.add(id));
      return Promise.resolve();
    },
    muting: () => Promise.resolve(tray.getState().muting),
    pending: () => Promise.resolve(scheduled()),
    schedule(alert) {
      hold([...without(alert.id), ...(alert.at > clock.now() ? [asHeld(alert)] : [])]);
      return Promise.resolve();
    },
    cancel(id) {
      hold(without(id));
      return Promise.resolve();
    },
    // `delivered` is a record of all that has rung, so nothing leaves it.
    dismissBefore: () => Promise.resolve(),
    onTap,
    openSoundSettings() {
      if (world.getState().answer === 'granted') mute(null);
      return Promise.resolve();
    },
  };

  /** What a battery saver does on Android: the alarms stay listed and never ring. */
  const dropAlarms = () => hold(scheduled().map((alert) => ({ ...alert, showsAt: Infinity })));

  return { ...service, tray, tap, mute, dropAlarms };
}
