import * as Notifications from 'expo-notifications';
import type { Language } from '../../constants/languages';
import type { Muting } from '../../utils/alerts/faults';
import { type AlertSound, isBundled, SILENCE } from '../../utils/alerts/sounds';

export const VIBRATION_MS = [0, 400, 200, 400];

/** Android's `NotificationManager.INTERRUPTION_FILTER_*`. The higher ones let nothing through. */
const FILTER = { all: 1, priority: 2 };

/** With no `sound` key a channel has the phone's tone. With a null one it has none. */
function channelSound(sound: AlertSound) {
  if (isBundled(sound)) return { sound: sound.alertFile };
  return sound === SILENCE ? { sound: null } : {};
}

/**
 * On Android a sound belongs to a channel and is fixed with it, so each sound has its own. Making
 * one again only renames it.
 */
export async function makeChannels(sounds: AlertSound[], language: Language): Promise<void> {
  for (const sound of sounds) {
    await Notifications.setNotificationChannelAsync(sound.id, {
      name: sound.name[language],
      importance: Notifications.AndroidImportance.HIGH,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
      vibrationPattern: VIBRATION_MS,
      showBadge: false,
      ...channelSound(sound),
    });
  }
}

function isTurnedDown({ importance, sound }: Notifications.NotificationChannel): boolean {
  return importance < Notifications.AndroidImportance.DEFAULT || sound === null;
}

export async function channelMuting(sounds: AlertSound[]): Promise<Muting | null> {
  const everyChannel = await Notifications.getNotificationChannelsAsync();
  const channels = everyChannel.filter((channel) => sounds.some(({ id }) => id === channel.id));
  if (channels.some(isTurnedDown)) return 'soundOff';

  const { android } = await Notifications.getPermissionsAsync();
  const filter = android?.interruptionFilter ?? FILTER.all;
  const excepted = filter === FILTER.priority && channels.every(({ bypassDnd }) => bypassDnd);
  return filter > FILTER.all && !excepted ? 'doNotDisturb' : null;
}
